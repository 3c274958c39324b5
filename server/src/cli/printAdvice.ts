import { countOf } from '@fcl/core/text/phrases';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import { listDoubtfulLinks } from '@fcl/server/operator/manualLinks';
import { hasRecordings } from '@fcl/server/practice/playNow';
import { loadPlayerRows } from '@fcl/server/tournaments/players';
import { loadMatches, loadTournament } from '@fcl/server/tournaments/tournament';
import { tournamentFlag } from './withTournament';

/** Says what a tournament still lacks, and the command that supplies it. */
export async function printAdvice(context: Context, tournamentId: string): Promise<void> {
  const { db, clock } = context;
  const { endAt, kind, slug } = await loadTournament(db, tournamentId);
  const players = await loadPlayerRows(db, tournamentId);
  const unlinked = await listDoubtfulLinks(db, tournamentId);
  const moved = unlinked.filter(({ hasMoved }) => hasMoved).length;
  const doubtful = unlinked.length - moved;
  const roleless = players.filter(({ role }) => !role).length;
  const inferred = players.filter(({ role, isRoleInferred }) => role && isRoleInferred).length;
  const isUnranked = players.length > 0 && players.every(({ past, operatorRank }) => !past && !operatorRank);
  const isPast = kind === 'real' && endAt !== null && endAt < clock.now();
  const hasResults =
    (await hasRecordings(context, tournamentId)) || (await loadMatches(db, tournamentId)).some(isFinished);
  const advice: [isDue: boolean, reason: string, command: string][] = [
    [players.length === 0, 'Load the players', 'import squads FILE'],
    [endAt === null, 'Load the matches', 'import fixtures FILE --zone ZONE'],
    [isUnranked, 'Rank the players from earlier matches', 'import history PATH'],
    [moved > 0, `Confirm ${countOf(moved, 'change')} of team, to rank those players`, 'link'],
    [doubtful > 0, `Settle ${countOf(doubtful, 'doubtful name')}`, 'link'],
    [roleless > 0, `See ${countOf(roleless, 'player')} whose role awaits figures`, 'player list --inferred'],
    [inferred > 0, `Check ${countOf(inferred, 'role')} inferred from figures`, 'player list --inferred'],
    [(isPast || kind === 'replay') && !hasResults, "Load this season's results", 'import matches PATH'],
    [isPast, 'Every match is in the past. To let a league play them', 'tournament shift'],
  ];
  const which = await tournamentFlag(db, { slug });
  const lines = advice.flatMap(([isDue, reason, command]) =>
    isDue ? `  ${reason}: fcl ${command}${which}` : [],
  );
  console.log(lines.length > 0 ? `\nNext:\n${lines.join('\n')}` : '\nNothing else is needed.');
}
