import { Deferred } from '@/components/Deferred';
import { Column, Row } from '@/components/Layout';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { space } from '@/theme/tokens';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Dock } from './dock/Dock';
import { DeviceNote } from './feedback/DeviceNote';
import { News } from './feedback/News';
import { Hero } from './hero/Hero';
import { Ticker } from './hero/Ticker';
import { PanelGroup } from './panels/PanelGroup';
import { TopBar } from './TopBar';

/** With less height than these, the hero folds to a line, so that the clock and the dock both stay in view. */
const FOLDS_BELOW = { upright: 420, sideways: 240 };

function useIsFolded(shape: keyof typeof FOLDS_BELOW): boolean {
  const { height } = useWindowDimensions();
  return useIsKeyboardOpen() || height < FOLDS_BELOW[shape];
}

export function UprightLayout() {
  const isFolded = useIsFolded('upright');
  const isTyping = useIsKeyboardOpen();
  return (
    <>
      {!isTyping && <TopBar />}
      <Column grow style={[styles.side, isTyping && styles.top]}>
        {isFolded ? <Ticker /> : <Hero />}
        <Panels />
      </Column>
      <Dock />
    </>
  );
}

export function SidewaysLayout() {
  const isFolded = useIsFolded('sideways');
  const isTyping = useIsKeyboardOpen();
  return (
    <Row grow gap={0} style={styles.halves}>
      <Column grow gap="xs" style={[styles.side, styles.top]}>
        {!isTyping && <TopBar />}
        <Panels />
      </Column>
      <Column gap={0} style={styles.moves}>
        <Column grow style={[styles.side, styles.top]}>
          {isFolded ? <Ticker /> : <Hero />}
        </Column>
        <Dock />
      </Column>
    </Row>
  );
}

/** With the keyboard open, only a search and its results. */
function Panels() {
  const isTyping = useIsKeyboardOpen();
  return (
    <>
      <Deferred>
        <PanelGroup panels={['Pool', 'Board', 'Teams', 'Queue', 'History']} isBare={isTyping} />
      </Deferred>
      {!isTyping && <DeviceNote />}
      <News />
    </>
  );
}

const styles = StyleSheet.create({
  side: { paddingHorizontal: space.sm, overflow: 'hidden' },
  top: { paddingTop: space.xs },
  halves: { alignItems: 'stretch' },
  moves: { width: '50%' },
});
