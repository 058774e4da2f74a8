import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useOnMount } from '../hooks/useOnMount';
import { space } from '../styles/tokens';

const ScrollContext = createContext({
  height: 0,
  /** Scrolls down until a part's foot is in view, but no further than its head or `atMost`. */
  reveal: (_part: View | null, _atMost?: number) => {},
});

/** A screen's padded content, which keeps clear of the keyboard. */
export function ScreenScroll({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);
  const animated = !useReducedMotion();

  function reveal(part: View | null, atMost = Infinity) {
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) => {
      part?.measureInWindow((_partX, partTop, _partWidth, partHeight) => {
        const top = partTop - frameTop;
        const distance = Math.min(top + partHeight - frameHeight, top, atMost);
        if (distance > 0) scrollView.current?.scrollTo({ y: offset.current + distance, animated });
      });
    });
  }

  return (
    <View
      ref={frame}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={space.xxl + space.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      >
        <ScrollContext value={{ height, reveal }}>{children}</ScrollContext>
      </KeyboardAwareScrollView>
    </View>
  );
}

/** For an answer that may appear below the screen's edge. */
export function ScrollIntoView(props: ViewProps) {
  const part = useRef<View>(null);
  const { reveal } = use(ScrollContext);
  // On a phone, a view has been laid out by the time that its effects run.
  useOnMount(() => reveal(part.current));
  return <View ref={part} collapsable={false} {...props} />;
}

/** For buttons that may be at the screen's foot. They move up when the snackbar takes that room. */
export function KeepInView({ children }: { children: ReactNode }) {
  const part = useRef<View>(null);
  const { height, reveal } = use(ScrollContext);
  const heightBefore = useRef(height);
  const makeRoom = useEffectEvent((lost: number) => reveal(part.current, lost));
  useEffect(() => {
    if (height < heightBefore.current) makeRoom(heightBefore.current - height);
    heightBefore.current = height;
  }, [height]);
  return (
    <View ref={part} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    gap: space.md,
  },
});
