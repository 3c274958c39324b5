import { distinctNames } from '@/format/distinctNames';
import { type LiveDraft, useDraft } from '@/stores/draft';
import { colors, roleColor } from '@/theme/tokens';
import { type Holding, holdingsOf } from '@fcl/core/draft/availablePlayers';
import { isContending } from '@fcl/core/draft/hammer';
import { teamOnClock } from '@fcl/core/draft/teams';
import type { DraftTeam } from '@fcl/core/protocol/draftState';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Big, Box, useCanvas } from './parts';
import { useShow } from './showContext';

const UPRIGHT_COLUMN_WIDTH = 200;
const LETTERS_ACROSS = 216;
/** With more rows than this, a cell has room for one line. */
const MOST_TALL_ROWS = 12;

function standingOf({ state, presentTeamIds }: LiveDraft, team: DraftTeam): string {
  const { lot, status, autoTeamIds } = state;
  if (status === 'done') return '';
  if (lot?.highBid.teamId === team.id) return 'Leads';
  if (teamOnClock(state) === team.id) return lot ? 'RTM' : 'Up now';
  if (team.openSpots === 0) return 'Full';
  if (lot && !isContending(team, lot)) return lot.passedIds.includes(team.id) ? 'Passed' : 'Out';
  if (autoTeamIds.includes(team.id)) return 'Auto';
  return team.isBot || presentTeamIds.has(team.id) ? `Needs ${team.openSpots}` : 'Away';
}

/** The purses and the board: a column a team, with its latest players. */
export function TeamColumns({ rows }: { rows: number }) {
  const { teamName } = useShow();
  const { unit, isUpright } = useCanvas();
  const draft = useDraft((whole) => whole);
  const { teams, rules, lot, status } = draft.state;
  const holdings = holdingsOf(draft.state);
  const names = distinctNames(
    teams.map(({ id }) => teamName(id)),
    Math.floor(LETTERS_ACROSS / teams.length),
  );
  const columns = teams.map((team, index) => {
    const squad = holdings.filter(({ teamId }) => teamId === team.id).slice(-rows);
    const isMarked = team.id === (teamOnClock(draft.state) ?? lot?.highBid.teamId);
    const color = isMarked ? colors.plum : undefined;
    return (
      <Box key={team.id} grow gap={3} style={isUpright && { width: UPRIGHT_COLUMN_WIDTH * unit }}>
        <Box pad={6} fill={isMarked ? colors.brightGold : colors.bar}>
          <Big size="small" center lines={2} color={color} style={{ height: 60 * unit }}>
            {names[index]}
          </Big>
          {rules.draftType === 'auction' && status !== 'done' && (
            <Big size="heading" center tone="accent" color={color}>
              {team.budget}
            </Big>
          )}
          <Big size="small" center tone="muted" color={color}>
            {standingOf(draft, team)}
          </Big>
        </Box>
        {Array.from({ length: rows }, (_, row) => (
          <Cell key={row} holding={squad[row]} isTall={isUpright || rows <= MOST_TALL_ROWS} />
        ))}
      </Box>
    );
  });
  const board = (
    <Box role="region" aria-label="Board" row grow gap={4} style={styles.stretched}>
      {columns}
    </Box>
  );
  return isUpright ? (
    <ScrollView horizontal tabIndex={0}>
      {board}
    </ScrollView>
  ) : (
    board
  );
}

const Cell = memo(function Cell({ holding, isTall }: { holding: Holding | undefined; isTall: boolean }) {
  const { pool, franchise } = useShow();
  const { unit, isUpright } = useCanvas();
  const player = holding && pool.byId.get(holding.playerId);
  const shape = [
    styles.cell,
    { paddingHorizontal: 6 * unit },
    isUpright && { flexGrow: 0, height: 68 * unit },
  ];
  if (!player) return <Box grow fill={colors.plumCard} style={shape} />;
  const size = isTall ? 'small' : 'fine';
  const isRtm = 'viaRtm' in holding && holding.viaRtm;
  const surname = (
    <Big size={size} color={colors.plum} grow={!isTall}>
      {player.name.slice(player.name.indexOf(' ') + 1)}
    </Big>
  );
  const price = (
    <Big size={size} color={colors.plum} style={styles.whole}>
      {holding.price}
    </Big>
  );
  return (
    <Box grow row={!isTall} fill={roleColor(player.role)} style={shape}>
      {surname}
      {isTall ? (
        <Box row>
          <Big size="fine" color={colors.plum} grow>
            {isRtm ? 'RTM' : (player.role?.toUpperCase() ?? franchise(player.realTeamId))}
          </Big>
          {price}
        </Box>
      ) : (
        price
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  cell: { justifyContent: 'center', overflow: 'hidden' },
  whole: { flexShrink: 0 },
});
