import { countOf } from '@fcl/core/text/phrases';
import type { Context } from '../context';
import { OWN_TOURNAMENT } from '../tournaments/chooseTournament';
import { listDoubtfulLinks } from '../tournaments/manualLinks';
import { loadPlayerRows } from '../tournaments/players';
import { loadTournament, loadTournaments } from '../tournaments/tournament';

/** Says what a tournament still lacks, and the command that supplies it. */
export async function printAdvice({ db, clock }: Context, tournamentId: string): Promise<void> {
  const { endAt, kind, slug } = await loadTournament(db, tournamentId);
  const players = await loadPlayerRows(db, tournamentId);
  const doubtful = (await listDoubtfulLinks(db, tournamentId)).length;
  const roleless = players.filter(({ role }) => !role).length;
  const inferred = players.filter(({ role, isRoleInferred }) => role && isRoleInferred).length;
  const isUnranked = players.length > 0 && players.every(({ past, operatorRank }) => !past && !operatorRank);
  const advice: [isDue: boolean, reason: string, command: string][] = [
    [players.length === 0, 'Load the players', 'import squads FILE'],
    [endAt === null, 'Load the matches', 'import fixtures FILE --zone ZONE'],
    [isUnranked, 'Rank the players from earlier matches', 'import history PATH'],
    [doubtful > 0, `Settle ${countOf(doubtful, 'doubtful name')}`, 'link'],
    [roleless > 0, `See ${countOf(roleless, 'player')} whose role awaits figures`, 'player list --inferred'],
    [inferred > 0, `Check ${countOf(inferred, 'role')} inferred from figures`, 'player list --inferred'],
    [
      kind === 'real' && endAt !== null && endAt < clock.now(),
      'Every match is in the past. To let a league play them',
      'tournament shift',
    ],
  ];
  const own = (await loadTournaments(db)).filter(OWN_TOURNAMENT.fits);
  const which = own.length > 1 ? ` -t ${slug}` : '';
  const lines = advice.flatMap(([isDue, reason, command]) =>
    isDue ? `  ${reason}: fcl ${command}${which}` : [],
  );
  console.log(lines.length > 0 ? `\nNext:\n${lines.join('\n')}` : '\nNothing else is needed.');
}
