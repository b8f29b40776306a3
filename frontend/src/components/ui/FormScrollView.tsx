import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../styles/theme';
import { FocusedFieldContext } from './keyboardContexts';

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'style'
> {
  /** Applies while the content is taller than the view. It must not change the layout. */
  overflowStyle?: ScrollViewProps['style'];
}

/** A scroll view that brings its focused field back into view after the keyboard has shrunk it. */
export function FormScrollView({
  children,
  contentContainerStyle,
  style,
  overflowStyle,
}: FormScrollViewProps): ReactElement {
  const animated = !useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);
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

  function updateViewport(heights: { height: number } | { contentHeight: number }): void {
    const { height, contentHeight } = Object.assign(viewport.current, heights);
    setIsOverflowing(height > 0 && Math.round(contentHeight - height) > 0);
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => updateViewport({ height: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => updateViewport({ contentHeight })}
      style={[style, isOverflowing && overflowStyle]}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
