import { createContext } from 'react';
import type { View } from 'react-native';

/** False while a sheet slides in: Android shows no keyboard for a window without focus. */
export const CanFocusContext = createContext(true);

/** Tells a screen that the keyboard belongs to its sheet, so that the screen does not avoid it. */
export const OpenSheetContext = createContext<(hasOpenSheet: boolean) => void>(() => undefined);

/** Tells the enclosing FormScrollView which field has the focus. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);
