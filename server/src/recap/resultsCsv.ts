import { listSignings } from '@fcl/core/draft/recap';
import type { DraftPool } from '@fcl/core/draft/room';
import type { RealTeam } from '@fcl/core/protocol/cricket';
import type { CsvFile } from '@fcl/core/protocol/draftResults';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { ROLE_NOUNS } from '@fcl/core/protocol/rules/squadRules';
import { fileNameFor } from '@fcl/core/text/fileName';
import type { Seating } from '@fcl/server/drafts/seating';
import Papa from 'papaparse';

/** A spreadsheet runs a cell that begins with one of these. Papa's own pattern misses cells with a line break. */
const FORMULA = /^[=+\-@\t\r]/;

export function resultsCsv(
  seating: Seating,
  state: DraftState,
  pool: DraftPool,
  realTeams: readonly RealTeam[],
): CsvFile {
  const isAuction = state.rules.draftType === 'auction';
  const names = new Map([...seating.teams, ...realTeams].map(({ id, name }) => [id, name]));
  const fields = [
    'Pick',
    'Team',
    'Player',
    'Role',
    'Franchise',
    'Rank',
    ...(isAuction ? ['Price', 'List price', 'Right to Match'] : ['Round']),
  ];
  const data = listSignings(state, pool).map(
    ({ pickNo, round, teamId, player, price, listPrice, viaRtm }) => [
      pickNo ?? 'Retained',
      names.get(teamId),
      player.name,
      player.role && ROLE_NOUNS[player.role],
      names.get(player.realTeamId),
      player.rank,
      ...(isAuction ? [price, listPrice, viaRtm ? 'yes' : 'no'] : [round]),
    ],
  );
  return {
    fileName: fileNameFor(seating.name, 'draft.csv'),
    // Without the byte order mark, Excel garbles names that are not in Latin letters.
    csv: Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA }),
  };
}
