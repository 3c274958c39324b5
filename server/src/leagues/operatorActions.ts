import { foldText, matchesSearch } from '@fcl/core/text/search';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { changeLeague } from './league';
import { appointCommissioner, selectMembers } from './members';

const loadAllLeagues = (db: Db) =>
  db
    .selectFrom('leagues')
    .innerJoin('tournaments', 'tournaments.id', 'leagues.tournamentId')
    .innerJoin('users', 'users.id', 'leagues.commissionerId')
    .select(['leagues.id', 'leagues.name', 'slug as tournament', 'phase', 'displayName as commissioner'])
    .orderBy('leagues.createdAt')
    .execute();

export async function listAllLeagues({ db, print }: Context, search = ''): Promise<void> {
  const lines = (await loadAllLeagues(db))
    .map(
      ({ id, name, tournament, phase, commissioner }) =>
        `${id}  ${name} (${tournament}, ${phase}), run by ${commissioner}`,
    )
    .filter((line) => matchesSearch(line, search));
  print(lines.join('\n') || (search ? `No league matches "${search}".` : 'There are no leagues yet.'));
}

export async function findLeague(db: Db, nameOrId: string) {
  const [league, ...namesakes] = (await loadAllLeagues(db)).filter(
    ({ id, name }) => id === nameOrId || foldText(name) === foldText(nameOrId),
  );
  if (!league) throw new Error(`No league is called "${nameOrId}". See "fcl league list".`);
  if (namesakes.length > 0)
    throw new Error(
      `${namesakes.length + 1} leagues are called "${nameOrId}". Give an id from "fcl league list".`,
    );
  return league;
}

export async function replaceCommissioner(
  context: Context,
  nameOrId: string,
  manager: string,
): Promise<void> {
  const { id, name } = await findLeague(context.db, nameOrId);
  const heir = await changeLeague(context, id, async (tx, league) => {
    const members = await selectMembers(tx).where('leagueId', '=', id).orderBy('joinedAt').execute();
    const wanted = manager.normalize('NFC').toLowerCase();
    const team = members.find(({ displayName, email }) =>
      [displayName?.toLowerCase(), email].includes(wanted),
    );
    if (!team) {
      const names = members.map((member) => member.displayName).join(', ');
      throw new Error(`"${manager}" is not a manager in ${name}. Its managers are: ${names}.`);
    }
    await appointCommissioner(tx, league, team, 'operator', context.clock.now());
    return team;
  });
  context.print(`${heir.displayName} is now the commissioner of ${name}.`);
}
