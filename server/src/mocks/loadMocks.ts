import { setImmediate as yieldToRooms } from 'node:timers/promises';
import { pickCount } from '@fcl/core/draft/estimateFinish';
import type { Mock } from '@fcl/core/protocol/mocks';
import type { Db } from '@fcl/server/db/database';
import { History } from '@fcl/server/drafts/log/history';
import { readLog } from '@fcl/server/drafts/log/log';
import { decodeMockSeating } from '@fcl/server/drafts/seating';
import { notFound } from '@fcl/server/refused';
import { LRUCache } from 'lru-cache';

type Progress = Pick<Mock, 'picksMade' | 'isRunning'>;

/** By draft and last log row, so that an entry can never be stale. */
const knownProgress = new LRUCache<string, Progress>({ max: 10_000 });

async function readProgress(db: Db, draftId: string, lastSeq: number | null): Promise<Progress> {
  const key = `${draftId}:${lastSeq}`;
  const known = knownProgress.get(key);
  if (known) return known;
  await yieldToRooms();
  const history = new History(draftId);
  history.addRows(await readLog(db, draftId, 0));
  const progress = { picksMade: history.state.picks.length, isRunning: history.state.status === 'live' };
  knownProgress.set(key, progress);
  return progress;
}

const mocksOf = (db: Db, userId: string) =>
  db
    .selectFrom('mocks')
    .innerJoin('drafts', 'drafts.id', 'mocks.draftId')
    .where('ownerId', '=', userId)
    .selectAll('mocks');

/** Newest first. */
export async function loadMocks(db: Db, userId: string): Promise<Mock[]> {
  const rows = await mocksOf(db, userId)
    .select(({ selectFrom }) => [
      'createdAt',
      'mockSeating',
      selectFrom('draftLog')
        .select(({ fn }) => fn.max('seq').as('seq'))
        .whereRef('draftLog.draftId', '=', 'drafts.id')
        .as('lastSeq'),
    ])
    .orderBy('createdAt', 'desc')
    .execute();
  const mocks: Mock[] = [];
  for (const { mockSeating, lastSeq, isKept, ...row } of rows) {
    const { name, rules, teams } = decodeMockSeating(String(mockSeating));
    const progress = await readProgress(db, row.draftId, lastSeq);
    const picksLeft = pickCount({ ...rules, teamCount: teams.length }) - progress.picksMade;
    mocks.push({ ...row, ...progress, name, draftType: rules.draftType, isKept: isKept === 1, picksLeft });
  }
  return mocks;
}

export const countMocks = async (db: Db, userId: string) => (await mocksOf(db, userId).execute()).length;

/** To anyone but its owner a mock does not exist, and a league's draft is never one. */
export async function requireMock(db: Db, draftId: string, userId: string) {
  const mock = await mocksOf(db, userId).where('draftId', '=', draftId).executeTakeFirst();
  if (!mock) throw notFound('mock draft');
  return mock;
}
