import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Room under the focused input for its frame and error message. */
const FIELD_CLEARANCE = 48;

interface KeyboardScrollViewProps extends Pick<ScrollViewProps, 'style' | 'refreshControl'> {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view that brings its focused input back into view when the keyboard shrinks it. */
export function KeyboardScrollView({
  contentStyle,
  children,
  ...scrollProps
}: KeyboardScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  function revealFocusedInput(): void {
    if (!contentRef.current || !Keyboard.isVisible()) return;
    // The callback does not run for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffsetY = y + height + FIELD_CLEARANCE - viewport.current.height;
        if (minOffsetY > viewport.current.offsetY) scrollRef.current?.scrollTo({ y: minOffsetY });
      },
    );
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={32}
      onScroll={(event) => {
        viewport.current.offsetY = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
