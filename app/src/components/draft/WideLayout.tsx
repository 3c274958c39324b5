import { Column, Row } from '@/components/Layout';
import { space } from '@/theme/tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dock } from './dock/Dock';
import { DeviceNote } from './feedback/DeviceNote';
import { News } from './feedback/News';
import { Hero } from './hero/Hero';
import { LEAST_COLUMN_WIDTH } from './panels/Board';
import { PanelGroup } from './panels/PanelGroup';
import { useRoom } from './roomContext';
import { TopBar } from './TopBar';

const POOL_WIDTH = 344;
const TEAMS_WIDTH = 280;

/** Pool, board and teams side by side. Teams shares the pool's place where that lets the whole board show. */
export function WideLayout() {
  const { width } = useWindowDimensions();
  const spare = width - POOL_WIDTH - 3 * space.md - useRoom().teams.length * LEAST_COLUMN_WIDTH;
  const hasTeamsBeside = spare < 0 || spare >= TEAMS_WIDTH + space.md;
  return (
    <>
      <TopBar />
      <Column grow gap="md" style={styles.page}>
        <Row gap="md" style={styles.stretch}>
          <Hero grow />
          <View style={styles.dock}>
            <Dock />
          </View>
        </Row>
        <Row grow gap="md" style={styles.stretch}>
          <Column style={styles.pool}>
            <PanelGroup panels={hasTeamsBeside ? ['Pool', 'Queue'] : ['Pool', 'Queue', 'Teams', 'Squad']} />
          </Column>
          <PanelGroup panels={['Board', 'History']} />
          {hasTeamsBeside && (
            <View style={styles.teams}>
              <PanelGroup panels={['Teams', 'Squad']} />
            </View>
          )}
        </Row>
        <DeviceNote />
        <News />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.md, paddingTop: 0 },
  stretch: { alignItems: 'stretch' },
  dock: { width: '42%' },
  pool: { width: POOL_WIDTH },
  teams: { width: TEAMS_WIDTH },
});
