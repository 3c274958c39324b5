import { drawInviteCode } from '@fcl/core/protocol/inviteCode';
import type { Context } from '@fcl/server/context';
import { flag } from '@fcl/server/db/columns';
import type { Db } from '@fcl/server/db/database';
import { activityRecorder } from '@fcl/server/leagues/activity';
import { changeLeague } from '@fcl/server/leagues/league';
import { secureRandom } from '@fcl/server/leagues/secureRandom';
import { notFound } from '@fcl/server/refused';

/** 60 bits: beyond guessing at the rate that an address may ask, yet short enough for a television's remote. */
const CODE_LENGTH = 12;

export const NO_SUCH_SCREEN = notFound('big screen link');

const deed = (title: string, what: string) => ({
  title,
  details: {},
  sentence: () => `The commissioner ${what}.`,
});
const recordActivity = activityRecorder('draft', {
  bigScreenMade: deed('Big screen opened', 'made a link by which anyone can watch the draft'),
  bigScreenWithdrawn: deed('Big screen closed', 'withdrew the link for watching the draft'),
  inviteShown: deed('Invite shown', 'put the invite on the big screen'),
  inviteHidden: deed('Invite hidden', 'took the invite off the big screen'),
});

/** A league's link, with what its lobby shows beyond the seats. */
export type BigScreen = NonNullable<Awaited<ReturnType<typeof loadBigScreen>>>;

export function loadBigScreen(db: Db, leagueId: string) {
  return db
    .selectFrom('bigScreens')
    .innerJoin('leagues', 'leagues.id', 'bigScreens.leagueId')
    .select(['code', 'showsInvite', 'inviteCode', 'orderSource'])
    .where('leagueId', '=', leagueId)
    .executeTakeFirst();
}

export async function draftIdOfScreen(db: Db, code: string): Promise<string> {
  const draft = await db
    .selectFrom('bigScreens')
    .innerJoin('drafts', 'drafts.leagueId', 'bigScreens.leagueId')
    .select('drafts.id')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => NO_SUCH_SCREEN);
  return draft.id;
}

export const makeBigScreen = (context: Context, leagueId: string) =>
  changeLeague(context, leagueId, async (tx, _, now) => {
    if (await loadBigScreen(tx, leagueId)) return;
    const code = drawInviteCode(secureRandom, CODE_LENGTH);
    await tx.insertInto('bigScreens').values({ leagueId, code, showsInvite: 0 }).execute();
    await recordActivity(tx, leagueId, now, { kind: 'bigScreenMade' });
  });

export const showInviteOnBigScreen = (context: Context, leagueId: string, isShown: boolean) =>
  changeLeague(context, leagueId, async (tx, _, now) => {
    const screen = await loadBigScreen(tx, leagueId);
    if (!screen) throw NO_SUCH_SCREEN;
    const showsInvite = flag(isShown);
    if (screen.showsInvite === showsInvite) return;
    await tx.updateTable('bigScreens').set({ showsInvite }).where('leagueId', '=', leagueId).execute();
    await recordActivity(tx, leagueId, now, { kind: isShown ? 'inviteShown' : 'inviteHidden' });
  });

export const withdrawBigScreen = (context: Context, leagueId: string) =>
  changeLeague(context, leagueId, async (tx, _, now) => {
    const { numDeletedRows } = await tx
      .deleteFrom('bigScreens')
      .where('leagueId', '=', leagueId)
      .executeTakeFirst();
    if (numDeletedRows > 0) await recordActivity(tx, leagueId, now, { kind: 'bigScreenWithdrawn' });
  });
