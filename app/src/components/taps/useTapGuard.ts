import { createContext, use, useLayoutEffect, useRef } from 'react';
import { type GestureResponderEvent, Platform } from 'react-native';
import { isSecondHalf, noteTap, type Tap, wasAimedAmiss, wasCoveredAt } from './lastTap';

/** How long a control must have said something before a tap can be an answer to it. */
const NOTICING_MS = 400;
/** More changes than this within a tap leave nothing that could have been read. */
const MOST_REMEMBERED = 12;
/** A finger that lifted longer ago than this, without pressing, was scrolling. */
const LIFTING_MS = 1000;

/** Hears of a tap that did nothing because its control had only just changed. */
export const OnMissedTap = createContext<() => void>(() => undefined);

export interface Guarded {
  onPress: (() => void) | undefined;
  /**
   * Give this to a control that makes a move, or that can change or shift by itself: any text that differs
   * whenever a tap on that spot would do something else, such as a command or a row's place and id.
   */
  means?: string;
  /** After a change, do what was shown before instead of nothing. The action must name its own turn and amount. */
  keepsItsWord?: boolean;
  disabled?: boolean | null;
  label?: string;
}

interface Shown {
  /** Undefined while disabled. */
  means: string | undefined;
  since: number;
  onPress: Guarded['onPress'];
}

type Input = Partial<Pick<GestureResponderEvent, 'timeStamp' | 'nativeEvent'>>;

/** A busy browser hears of a touch late, but knows when it was. Native stamps are on another clock. */
const instantOf = (input?: Input) => (Platform.OS === 'web' && input?.timeStamp) || performance.now();

function spotOf(input?: Input): Tap['spot'] {
  const { pageX: x, pageY: y } = input?.nativeEvent ?? {};
  return x && y ? { x, y } : null;
}

/** Makes a tap mean what its control said a moment before the finger came down. Spread the result on a Pressable. */
export function useTapGuard({ onPress, means, keepsItsWord, disabled, label }: Guarded) {
  const onMissed = use(OnMissedTap);
  const history = useRef<Shown[]>([]);
  const touch = useRef<{ at: number; spot: Tap['spot']; liftedAt: number }>(null);
  const meansNow = disabled ? undefined : means;

  useLayoutEffect(() => {
    const shown = { means: meansNow, since: performance.now(), onPress: undefined };
    history.current = [shown, ...history.current.slice(0, MOST_REMEMBERED)];
    if (meansNow === undefined) return;
    // Nobody can read it until it is drawn, which a slow phone or a hidden tab does late.
    const frame = requestAnimationFrame(() => (shown.since = performance.now()));
    return () => cancelAnimationFrame(frame);
  }, [meansNow]);
  useLayoutEffect(() => {
    if (history.current[0]) history.current[0].onPress = onPress;
  });

  function answer(tap: Tap) {
    const readAt = tap.at - NOTICING_MS;
    const read = history.current.find(({ since }) => since <= readAt);
    if (wasCoveredAt(readAt) || wasAimedAmiss(tap, readAt)) onMissed();
    else if (read?.means === means) onPress?.();
    else if (keepsItsWord && read?.means !== undefined) read.onPress?.();
    else onMissed();
  }

  return {
    testID: meansNow && `means ${meansNow}`,
    // react-native-web's own prop: it would otherwise report a touch 50 ms after it began.
    delayPressIn: means === undefined ? undefined : 0,
    onPressIn(input?: Input) {
      touch.current = { at: instantOf(input), spot: spotOf(input), liftedAt: Infinity };
    },
    onPressOut(input?: Input) {
      if (touch.current) touch.current.liftedAt = instantOf(input);
    },
    onPress(input?: Input) {
      const upAt = instantOf(input);
      const down = touch.current && upAt - touch.current.liftedAt < LIFTING_MS ? touch.current : null;
      touch.current = null;
      const tap = { at: down?.at ?? upAt, spot: down?.spot ?? null, control: history, label };
      const isIgnored = isSecondHalf(tap, means !== undefined);
      // A key that is held down repeats, and every repeat is one more second half.
      if (!isIgnored || !tap.spot) noteTap({ ...tap, at: upAt });
      if (isIgnored) return;
      if (means === undefined) onPress?.();
      else answer(tap);
    },
  };
}
