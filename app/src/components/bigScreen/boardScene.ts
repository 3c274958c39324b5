import { distinctNames } from '@/format/distinctNames';
import type { LiveDraft } from '@/stores/draft';
import { type Holding, holdingsOf } from '@fcl/core/draft/availablePlayers';
import { isContending } from '@fcl/core/draft/hammer';
import { teamOnClock } from '@fcl/core/draft/teams';
import type { DraftTeam } from '@fcl/core/protocol/draftState';
import type { Setting } from './scene';

/** How many letters the teams' headings hold between them. */
const LETTERS_ACROSS = 216;
/** Many share a short surname, and beside one there is room for an initial. */
const LONGEST_SURNAME_WITH_INITIAL = 6;

function standingOf({ state, presentTeamIds }: LiveDraft, team: DraftTeam): string {
  const { lot, status, autoTeamIds, isCalled } = state;
  if (status === 'done') return '';
  if (team.openSpots === 0) return 'Full';
  if (isCalled) return `Needs ${team.openSpots}`;
  if (lot?.highBid.teamId === team.id) return 'Leads';
  if (teamOnClock(state) === team.id) return lot ? 'RTM' : 'Up now';
  if (lot && !isContending(team, lot)) return lot.passedIds.includes(team.id) ? 'Passed' : 'Out';
  if (autoTeamIds.includes(team.id)) return 'Auto';
  return team.isBot || presentTeamIds.has(team.id) ? `Needs ${team.openSpots}` : 'Away';
}

function cellOf(holding: Holding, { pool, playerName, franchise }: Setting) {
  const { role = null, realTeamId = null } = pool.byId.get(holding.playerId) ?? {};
  const name = playerName(holding.playerId);
  const surname = name.slice(name.indexOf(' ') + 1);
  const hasInitial = surname !== name && surname.length <= LONGEST_SURNAME_WITH_INITIAL;
  return {
    name: hasInitial ? `${[...name][0]} ${surname}` : surname,
    tag: 'viaRtm' in holding && holding.viaRtm ? 'RTM' : (role?.toUpperCase() ?? franchise(realTeamId)),
    role,
    price: holding.price,
  };
}

export type CellScene = ReturnType<typeof cellOf>;

/** The purses and the board: a column a team, with as many of its latest players as there are rows. */
export function boardScene(draft: LiveDraft, setting: Setting, rows: number) {
  const { state } = draft;
  const { teams, rules, lot, status } = state;
  const isAuction = rules.draftType === 'auction';
  const holdings = holdingsOf(state);
  const names = distinctNames(
    teams.map(({ id }) => setting.teamName(id)),
    Math.floor(LETTERS_ACROSS / teams.length),
  );
  const markedId = teamOnClock(state) ?? lot?.highBid.teamId;
  const columns = teams.map((team, index) => ({
    id: team.id,
    name: names[index],
    purse: isAuction && status !== 'done' ? team.budget : null,
    standing: standingOf(draft, team),
    isMarked: team.id === markedId,
    cells: holdings
      .filter(({ teamId }) => teamId === team.id)
      .slice(-rows)
      .map((holding) => cellOf(holding, setting)),
  }));
  return { rows, columns };
}
