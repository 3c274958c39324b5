import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { Row } from '@/components/Layout';
import { useDraft } from '@/stores/draft';
import { colors, space } from '@/theme/tokens';
import { mostFor } from '@fcl/core/draft/eligibility';
import type { DraftState, DraftTeam } from '@fcl/core/protocol/draftState';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasSpaceFor } from './heroSpace';
import { useTeamTag } from './useTeamTag';

const LETTER_WIDTH = 7;
/** As in "999 pass". */
const LETTERS_WITH_WORD = 8;

const STANDINGS = {
  in: { word: '', spoken: '', budgetColor: colors.brightGold },
  leads: { word: 'lead', spoken: ', leads', budgetColor: colors.plum },
  passed: { word: 'pass', spoken: ', has passed', budgetColor: colors.paleMauve },
  pricedOut: { word: 'out', spoken: ', cannot bid', budgetColor: colors.redOnDark },
  full: { word: 'full', spoken: ', roster full', budgetColor: colors.paleMauve },
};

function standingOf(team: DraftTeam, { status, lot }: DraftState): keyof typeof STANDINGS {
  // Once every roster is full, marking each says nothing.
  if (status === 'done') return 'in';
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
  const letters = Math.floor(width / teams.length / LETTER_WIDTH);
  const tagOf = useTeamTag(letters);
  if (!useHasSpaceFor('purses')) return null;
  return (
    <Row
      gap={0}
      role="list"
      aria-label="Remaining budgets"
      style={styles.purses}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {teams.map((team) => (
        <TeamPurse key={team.id} team={team} tag={tagOf(team.id)} hasWord={letters >= LETTERS_WITH_WORD} />
      ))}
    </Row>
  );
});

interface PurseProps {
  team: DraftTeam;
  tag: string;
  hasWord: boolean;
}

const TeamPurse = memo(function TeamPurse({ team, tag, hasWord }: PurseProps) {
  const { teamName } = useRoom();
  const standing = useDraft(({ state }) => standingOf(team, state));
  const { word, spoken, budgetColor } = STANDINGS[standing];
  const [isIn, leads] = [standing === 'in', standing === 'leads'];
  const color = leads ? colors.plum : isIn ? colors.white : colors.paleMauve;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${teamName(team.id)} has ${team.budget} left${spoken}`}
      style={[styles.purse, isIn && styles.in, leads && styles.leads]}
    >
      <Line
        variant="caption"
        maxFontSizeMultiplier={1}
        color={color}
        style={[styles.type, !hasWord && !isIn && !leads && styles.struck]}
      >
        {tag}
      </Line>
      <Line variant="caption" maxFontSizeMultiplier={1} color={budgetColor} style={styles.type}>
        {hasWord && word ? `${team.budget} ${word}` : team.budget}
      </Line>
    </View>
  );
});

const styles = StyleSheet.create({
  purses: { gap: 1, marginHorizontal: 1 - space.md },
  purse: { flex: 1, minWidth: 0, alignItems: 'center', borderRadius: space.xs },
  in: { backgroundColor: colors.plumBorder },
  leads: { backgroundColor: colors.brightGold },
  type: { maxWidth: '100%', lineHeight: 15, letterSpacing: -0.3 },
  struck: { textDecorationLine: 'line-through' },
});
