import { id } from '@fcl/core/protocol/fields';
import { describeTitle } from '@fcl/core/scoring/leagueEnd';
import { listOf } from '@fcl/core/text/phrases';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import { activityRecorder, type Names } from '@fcl/server/leagues/activity';
import { z } from 'zod';

const teamIds = z.array(id);
const named = (ids: string[], names: Names) => ids.map((teamId) => names.team(teamId));

export const recordSeasonActivity = activityRecorder('season', {
  ended: {
    title: 'League ended',
    details: { winnerIds: teamIds },
    sentence: ({ winnerIds }, names) => describeTitle(named(winnerIds, names)),
  },
  titleChanged: {
    title: 'The winner has changed',
    details: { winnerIds: teamIds, formerIds: teamIds },
    sentence({ winnerIds, formerIds }, names) {
      const before = formerIds.length > 0 ? ` It had gone to ${listOf(named(formerIds, names))}.` : '';
      return `A result was corrected after the league ended. ${describeTitle(named(winnerIds, names))}${before}`;
    },
  },
});

const decodeTitle = decoder('title', z.object({ winnerIds: teamIds }));

/** The winners as the league was last told them. */
export async function loadAnnouncedWinnerIds(db: Db, leagueId: string): Promise<string[] | undefined> {
  const latest = await db
    .selectFrom('activity')
    .select('entry')
    .where((eb) => eb.and({ leagueId, topic: 'season' }))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest && decodeTitle(latest.entry).winnerIds;
}
