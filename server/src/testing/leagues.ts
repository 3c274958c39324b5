import { namesIn, pickSettings, settingsOf } from '@fcl/core/league/settings';
import type { EmptySeats } from '@fcl/core/league/startRefusal';
import { listActivity } from '@fcl/core/protocol/activity';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { createLeague, getLeague, joinLeague, type NewLeague } from '@fcl/core/protocol/leagues';
import { type LeagueSettings, saveSettings } from '@fcl/core/protocol/leagueSettings';
import type { Span } from '@fcl/core/protocol/schedule';
import { HOUR } from '@fcl/core/time';
import { changeLeague, loadLeague, loadTeams, updateLeague, updateTeam } from '@fcl/server/leagues/league';
import { savePeriods } from '@fcl/server/leagues/periods';
import { readyLeagueForDraft } from '@fcl/server/phases/readyForDraft';
import type { TestServer, TestUser } from './testServer';
import { practiceCup } from './tournaments';

interface Options {
  /** How many users to make, or the users themselves. The first is the commissioner. */
  managers?: number | TestUser[];
  /** The Practice Cup unless given. */
  tournamentId?: string;
  /** Written as given, unchecked. */
  rules?: Partial<LeagueRules>;
  /** Each manager's loyal franchise, by position. */
  loyalties?: (string | null | undefined)[];
  /** A schedule set by hand, in place of the weekly one. */
  periods?: Span[];
  name?: string;
}

const TEAM_NAMES = [
  'Cover Drives',
  'Night Watchmen',
  'Silly Points',
  'Googly Eyes',
  'Long Hops',
  'Third Men',
  'Tail Enders',
  'Deep Squares',
  'Fine Legs',
  'Switch Hitters',
  'Golden Ducks',
  'Twelfth Men',
];

type Host = Pick<TestServer, 'context'>;

export const newLeagueForm = ({ context }: Host, tournamentId: string): NewLeague => ({
  tournamentId,
  name: 'Sunday League',
  teamName: TEAM_NAMES[0]!,
  teamCount: 4,
  draftType: 'snake',
  pickSeconds: 60,
  draftAt: context.clock.now() + HOUR,
  timeZone: 'UTC',
});

export type TestLeague = Awaited<ReturnType<typeof setUpLeague>>;

/** A league before its draft, made through the API. Its order is arranged: `managers[0]` has slot 1, and so on. */
export async function setUpLeague(server: Pick<TestServer, 'context' | 'addUser'>, options: Options = {}) {
  const { context } = server;
  const { managers = 4, rules = {}, loyalties = [], periods, name } = options;
  const users = Array.isArray(managers)
    ? managers
    : await Promise.all(Array.from({ length: managers }, () => server.addUser()));
  const [founder, ...guests] = users as [TestUser, ...TestUser[]];
  const tournamentId = options.tournamentId ?? (await practiceCup(server)).id;
  const params = await founder.call(createLeague, {
    body: {
      ...newLeagueForm(server, tournamentId),
      ...(name && { name }),
      teamCount: rules.teamCount ?? Math.max(4, users.length),
      timeZone: rules.timeZone ?? 'UTC',
    },
  });
  const { leagueId } = params;
  const { inviteCode } = await loadLeague(context.db, leagueId);
  for (const [index, guest] of guests.entries())
    await guest.call(joinLeague, { body: { code: inviteCode, teamName: TEAM_NAMES[index + 1]! } });

  const teams = await loadTeams(context.db, leagueId);
  await changeLeague(context, leagueId, async (tx, league) => {
    await updateLeague(tx, leagueId, {
      rules: JSON.stringify({ ...league.rules, ...rules }),
      orderSource: 'arranged',
      ...(periods && { schedulePlan: null }),
    });
    if (periods) await savePeriods(tx, leagueId, periods);
    for (const [index, loyalRealTeamId] of loyalties.entries())
      if (loyalRealTeamId) await updateTeam(tx, teams[index]!.id, { loyalRealTeamId });
  });
  const seated = users.map((user, index) => ({
    ...user,
    teamId: teams[index]!.id,
    teamName: teams[index]!.name,
  }));
  return {
    ...(await founder.call(getLeague, { params })),
    leagueId,
    tournamentId,
    inviteCode,
    /** For routes under `/leagues/:leagueId`. */
    params,
    managers: seated,
    commissioner: seated[0]!,
  };
}

/** The league's side of starting a draft, with no room. */
export const beginDrafting = ({ context }: Host, { id }: { id: string }, emptySeats: EmptySeats = 'shrink') =>
  changeLeague(context, id, (tx, league) => readyLeagueForDraft(tx, league, emptySeats, context.clock.now()));

interface Governed {
  commissioner: TestUser;
  params: { leagueId: string };
}

export const readLeague = ({ commissioner, params }: Governed) => commissioner.call(getLeague, { params });

/** Saves settings as a device that has just read them would. */
export async function editSettings(
  league: Governed,
  changes: Partial<LeagueSettings>,
  user = league.commissioner,
) {
  const seen = pickSettings(settingsOf(await readLeague(league)), namesIn(changes));
  await user.call(saveSettings, { params: league.params, body: { ...changes, seen } });
}

/** The messages on Activity's first page, newest first. */
export async function readActivity({ commissioner, params }: Governed) {
  const { items } = await commissioner.call(listActivity, { params, query: {} });
  return items.map((item) => item.message);
}
