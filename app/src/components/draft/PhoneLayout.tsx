import { Deferred } from '@/components/Deferred';
import { Column, Row } from '@/components/Layout';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { space } from '@/theme/tokens';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Dock } from './dock/Dock';
import { DeviceNote } from './feedback/DeviceNote';
import { News } from './feedback/News';
import { Hero } from './hero/Hero';
import { HEIGHT_NEEDED, HeroSpace } from './hero/heroSpace';
import { Ticker } from './hero/Ticker';
import { PanelGroup } from './panels/PanelGroup';
import { TopBar } from './TopBar';

/** With less height than this, the hero folds to a line, so that the clock and the dock both stay in view. */
const FOLDS_BELOW = 420;

export function UprightLayout() {
  const { height } = useWindowDimensions();
  const isTyping = useIsKeyboardOpen();
  return (
    <>
      {!isTyping && <TopBar />}
      <Column grow gap="xs" style={[styles.side, isTyping && styles.top]}>
        {isTyping || height < FOLDS_BELOW ? <Ticker /> : <Hero />}
        <Panels />
      </Column>
      <Dock />
    </>
  );
}

export function SidewaysLayout() {
  const isTyping = useIsKeyboardOpen();
  return (
    <Row grow gap={0} style={styles.halves}>
      <Column grow gap="xs" style={[styles.side, styles.top]}>
        {!isTyping && <TopBar />}
        <Panels />
      </Column>
      <Column gap={0} style={[styles.moves, styles.top]}>
        <HeroAboveDock />
        <Dock />
      </Column>
    </Row>
  );
}

/** The dock grows for Right to Match, and the hero then leaves out whole rows instead of being cut off. */
function HeroAboveDock() {
  const isTyping = useIsKeyboardOpen();
  const [height, setHeight] = useState(Infinity);
  return (
    <Column grow style={styles.side} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <HeroSpace value={height}>{isTyping || height < HEIGHT_NEEDED.card ? <Ticker /> : <Hero />}</HeroSpace>
    </Column>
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
