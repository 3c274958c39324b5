import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Animated, type ScrollViewProps, StyleSheet, useAnimatedValue, View } from 'react-native';

interface Page {
  scrolled: Animated.Value;
  top: RefObject<View | null>;
  /** Changes whenever something on the page may have moved. */
  contentHeight: number;
}

const PageContext = createContext<Page | null>(null);

/** A page that scrolls, and lets the headings on it stay in view. */
export function PinningScrollView({ children, contentContainerStyle, ...rest }: ScrollViewProps) {
  const scrolled = useAnimatedValue(0);
  const top = useRef<View>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const page = useMemo(() => ({ scrolled, top, contentHeight }), [scrolled, contentHeight]);
  return (
    <Animated.ScrollView
      {...rest}
      contentContainerStyle={styles.content}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
        useNativeDriver: true,
      })}
    >
      <View ref={top} collapsable={false} style={contentContainerStyle}>
        <PageContext value={page}>{children}</PageContext>
      </View>
    </Animated.ScrollView>
  );
}

/** Its heading stays at the top of the page for as long as the rest is in view. */
export function PinnedHeading({ heading, children }: { heading: ReactNode; children: ReactNode }) {
  const page = use(PageContext);
  const body = useRef<View>(null);
  const [headingHeight, setHeadingHeight] = useState(0);
  const [{ y, height }, setBodyPlace] = useState({ y: 0, height: 0 });
  useEffect(() => {
    if (page?.top.current)
      body.current?.measureLayout(page.top.current, (_x, y, _width, height) => setBodyPlace({ y, height }));
  }, [page, headingHeight]);

  const from = y - headingHeight;
  const translateY =
    page?.scrolled.interpolate({
      inputRange: [from, from + height],
      outputRange: [0, height],
      extrapolate: 'clamp',
    }) ?? 0;
  return (
    <View>
      <Animated.View
        testID="pinned heading"
        style={[styles.heading, { transform: [{ translateY }] }]}
        onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}
      >
        {heading}
      </Animated.View>
      <View ref={body} collapsable={false}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, heading: { zIndex: 1 } });
