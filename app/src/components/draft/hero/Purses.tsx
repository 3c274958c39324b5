import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { Row } from '@/components/Layout';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { colors, space } from '@/theme/tokens';
import { mostFor } from '@fcl/core/draft/eligibility';
import type { DraftTeam, Lot } from '@fcl/core/protocol/draftState';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTeamTag } from './useTeamTag';

const LETTER_WIDTH = 6.5;

const STANDINGS = {
  in: { word: ' ', spoken: '' },
  leads: { word: 'lead', spoken: ', leads' },
  passed: { word: 'pass', spoken: ', has passed' },
  pricedOut: { word: 'out', spoken: ', cannot bid' },
  full: { word: 'full', spoken: ', roster full' },
};

function standingOf(team: DraftTeam, lot: Lot | null): keyof typeof STANDINGS {
  if (team.openSpots === 0) return 'full';
  if (!lot) return 'in';
  if (lot.highBid.teamId === team.id) return 'leads';
  if (mostFor(team, lot) <= lot.highBid.amount) return 'pricedOut';
  return lot.passedIds.includes(team.id) ? 'passed' : 'in';
}

/** Every team's remaining budget, in slot order, and whether it is still in the bidding. */
export const Purses = memo(function Purses() {
  const teams = useDraft(({ state }) => state.teams);
  const [width, setWidth] = useState(0);
  const tagOf = useTeamTag(Math.floor(width / teams.length / LETTER_WIDTH));
  return (
    <Row
      gap={0}
      role="list"
      aria-label="Remaining budgets"
      style={styles.purses}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {teams.map((team) => (
        <TeamPurse key={team.id} team={team} tag={tagOf(team.id)} />
      ))}
    </Row>
  );
});

function TeamPurse({ team, tag }: { team: DraftTeam; tag: string }) {
  const { teamName } = useRoom();
  const standing = useDraft(({ state }) => standingOf(team, state.lot));
  const { word, spoken } = STANDINGS[standing];
  const [isIn, leads] = [standing === 'in', standing === 'leads'];
  const color = leads ? colors.plum : isIn ? colors.white : colors.paleMauve;
  const type = useIsWide() ? styles.wideType : styles.type;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${teamName(team.id)} has ${team.budget} left${spoken}`}
      style={[styles.purse, isIn && styles.in, leads && styles.leads]}
    >
      {[tag, team.budget, word].map((text, line) => (
        <Line
          key={line}
          variant="caption"
          maxFontSizeMultiplier={1}
          color={line === 1 && isIn ? colors.brightGold : color}
          style={[type, line === 0 && styles.name]}
        >
          {text}
        </Line>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  purses: { gap: 1, marginHorizontal: -space.sm },
  purse: { flex: 1, minWidth: 0, alignItems: 'center', borderRadius: space.xs },
  name: { paddingHorizontal: 1 },
  in: { backgroundColor: colors.plumBorder },
  leads: { backgroundColor: colors.brightGold },
  type: { maxWidth: '100%', minHeight: 12, fontSize: 10, lineHeight: 12 },
  wideType: { maxWidth: '100%', minHeight: 16, lineHeight: 16 },
});
