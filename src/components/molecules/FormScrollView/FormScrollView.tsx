import {useRef, type ReactElement, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import {useHasReducedMotion} from '@hooks/useHasReducedMotion';

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'tabIndex'
> {
  children: ReactNode;
}

/** Fits the rest of the input's frame and one line of its hint or error. */
const MARGIN_BELOW_INPUT = 36;

/**
 * Keeps the focused input visible when the keyboard shrinks the viewport, which
 * iOS does not do. A tap reaches a button while the keyboard is open.
 */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const hasReducedMotion = useHasReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInput = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  function revealFocusedInput(content: View): void {
    focusedInput.current?.measureLayout(
      content,
      (_left, top, _width, height) => {
        const requiredOffset =
          top + height + MARGIN_BELOW_INPUT - viewportHeight.current;
        if (requiredOffset > scrollOffset.current) {
          // An input taller than the viewport shows its first line.
          scrollViewRef.current?.scrollTo({
            y: Math.min(requiredOffset, top),
            animated: !hasReducedMotion,
          });
        }
      },
    );
  }

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (hasShrunk && contentRef.current) {
      revealFocusedInput(contentRef.current);
    }
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      contentContainerStyle={styles.container}>
      <View
        ref={contentRef}
        onFocus={({target}) => {
          focusedInput.current = target;
        }}
        onBlur={() => {
          focusedInput.current = null;
        }}
        style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
