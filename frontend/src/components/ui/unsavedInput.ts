import { createContext, useContext, useEffect, useId } from 'react';

/** Holds the IDs of the components in a BottomSheet whose input a dismissal would lose. */
export const UnsavedInputContext = createContext<Set<string> | null>(null);

/** Makes the enclosing BottomSheet ask before a dismissal while `isUnsaved` is true. */
export function useUnsavedInput(isUnsaved: boolean): void {
  const unsavedInputIds = useContext(UnsavedInputContext);
  const id = useId();
  useEffect(() => {
    if (isUnsaved) unsavedInputIds?.add(id);
    return () => {
      unsavedInputIds?.delete(id);
    };
  }, [id, isUnsaved, unsavedInputIds]);
}
