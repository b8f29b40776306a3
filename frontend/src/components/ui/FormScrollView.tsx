import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../styles/theme';
import { FocusedFieldContext } from './keyboardContexts';

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle' | 'style'>;

/** A scroll view that brings its focused field back into view after the keyboard has shrunk it. */
export function FormScrollView({
  children,
  contentContainerStyle,
  style,
}: FormScrollViewProps): ReactElement {
  const animated = !useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const [focusedField, setFocusedField] = useState<View | null>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      focusedField?.measureLayout(content.current, (_x, y, _width, height) => {
        const minOffset = y + height + spacing.md - viewport.current.height;
        if (minOffset > viewport.current.offset)
          scrollView.current?.scrollTo({ y: minOffset, animated });
      });
    });
    return () => subscription.remove();
  }, [animated, focusedField]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      style={style}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
