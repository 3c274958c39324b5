import { Icon } from '@/components/Icon';
import { useIsOnline } from '@/stores/connection';
import { colors } from '@/theme/tokens';
import { type ReactNode, useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

export const ROW_HEIGHT = 48;
const EDGE_SCROLL = { everyMs: 30, by: 10 };
// A browser would scroll the list, or select text, under the finger.
const HOLDS_THE_FINGER =
  Platform.OS === 'web' && ({ touchAction: 'none', userSelect: 'none', cursor: 'grab' } as object);

interface Props {
  ids: string[];
  onMove: (id: string, placeOfId: string) => void;
  renderRow: (id: string, place: number) => ReactNode;
  header: ReactNode;
  children: ReactNode;
}

interface Drag {
  id: string;
  startY: number;
  /** How far the row is from its place, by the finger and by scrolling. */
  moved: number;
  scrolled: number;
}

/** Rows that are reordered by dragging their handles. It scrolls while one is held at its edge. */
export function DragList({ ids, onMove, renderRow, header, children }: Props) {
  const isOnline = useIsOnline();
  const scroller = useRef<ScrollView>(null);
  const frame = useRef({ offset: 0, height: 0, rowsTop: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);

  // A plan can hold 300 rows, so those that could be in view are painted first.
  const rowsInView = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const rowsDrawn = useDeferredValue(Infinity, rowsInView);

  const from = drag ? ids.indexOf(drag.id) : -1;
  const heldAt =
    drag && from >= 0
      ? clamp(from * ROW_HEIGHT + drag.moved + drag.scrolled, (ids.length - 1) * ROW_HEIGHT)
      : 0;
  const to = from < 0 ? -1 : Math.round(heldAt / ROW_HEIGHT);

  const scrollAtEdge = useEffectEvent(() => {
    const { offset, height, rowsTop } = frame.current;
    const top = rowsTop + heldAt - offset;
    const by = clamp(top + ROW_HEIGHT - height, EDGE_SCROLL.by) - clamp(-top, EDGE_SCROLL.by);
    if (by === 0) return;
    frame.current.offset += by;
    scroller.current?.scrollTo({ y: offset + by, animated: false });
    setDrag((held) => held && { ...held, scrolled: held.scrolled + by });
  });
  const isDragging = from >= 0;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(scrollAtEdge, EDGE_SCROLL.everyMs);
    return () => clearInterval(timer);
  }, [isDragging]);

  function shiftOf(place: number): number {
    if (place === from) return heldAt - from * ROW_HEIGHT;
    if (place > from && place <= to) return -ROW_HEIGHT;
    return place < from && place >= to ? ROW_HEIGHT : 0;
  }

  const handleOf = (id: string) => ({
    onStartShouldSetResponder: () => isOnline,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }: GestureResponderEvent) {
      setDrag({ id, startY: nativeEvent.pageY, moved: 0, scrolled: 0 });
      // Keeps Android's scroll view from taking the gesture.
      return true;
    },
    onResponderMove: ({ nativeEvent: { pageY } }: GestureResponderEvent) =>
      setDrag((held) => held && { ...held, moved: pageY - held.startY }),
    onResponderRelease() {
      const placeOfId = ids[to];
      if (placeOfId && placeOfId !== id) onMove(id, placeOfId);
      setDrag(null);
    },
    onResponderTerminate: () => setDrag(null),
  });

  return (
    <ScrollView
      ref={scroller}
      scrollEnabled={!isDragging}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (frame.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (frame.current.offset = nativeEvent.contentOffset.y)}
    >
      <View onLayout={({ nativeEvent }) => (frame.current.rowsTop = nativeEvent.layout.height)}>
        {header}
      </View>
      {ids.slice(0, rowsDrawn).map((id, place) => (
        <View
          key={id}
          style={[
            styles.row,
            place === from && styles.held,
            isDragging && { transform: [{ translateY: shiftOf(place) }] },
          ]}
        >
          <View aria-hidden testID="drag handle" style={[styles.handle, HOLDS_THE_FINGER]} {...handleOf(id)}>
            <Icon name="reorder-two-outline" tone="muted" />
          </View>
          <View style={styles.rest}>{renderRow(id, place)}</View>
        </View>
      ))}
      {children}
    </ScrollView>
  );
}

const clamp = (value: number, most: number) => Math.max(0, Math.min(most, value));

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row' },
  held: { zIndex: 1, backgroundColor: colors.bar },
  handle: { width: 36, alignItems: 'center', justifyContent: 'center' },
  rest: { flex: 1 },
});
