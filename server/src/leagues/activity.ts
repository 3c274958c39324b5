import { randomBytes } from 'node:crypto';
import type { ActivityTopic } from '@fcl/core/protocol/activity';
import type { Db } from '@fcl/server/db/database';

/** Entries hold ids and are put into words when read, so a deleted account leaves no name behind. */
export interface Names {
  team(teamId: string): string;
  player(playerId: string): string;
  realTeam(realTeamId: string): string;
  /** A date and time in the league's zone. */
  time(instant: number): string;
}

interface Wording {
  title: string;
  sentence: (entry: never, names: Names) => string;
}

type EntryOf<Kinds extends Record<string, Wording>> = {
  [Kind in keyof Kinds]: { kind: Kind } & (Kinds[Kind]['sentence'] extends (
    entry: infer Details,
    names: Names,
  ) => string
    ? Details
    : never);
}[keyof Kinds];

const wordings = new Map<string, Wording>();
let entriesWritten = 0;

/** Sorts by time, then by the order of writing, without a lock or a database sequence. */
function sortableId(now: number): string {
  const hex = (value: number) => value.toString(16).padStart(12, '0');
  return hex(now) + hex(entriesWritten++) + randomBytes(4).toString('hex');
}

/** Declares a feature's kinds of entry with their wording, and gives the function that records them. */
export function activityRecorder<Kinds extends Record<string, Wording>>(topic: ActivityTopic, kinds: Kinds) {
  for (const [kind, wording] of Object.entries(kinds)) wordings.set(`${topic}.${kind}`, wording);
  return async (tx: Db, leagueId: string, now: number, entry: EntryOf<Kinds>): Promise<void> => {
    await tx
      .insertInto('activity')
      .values({ leagueId, id: sortableId(now), at: now, topic, entry: JSON.stringify(entry) })
      .execute();
  };
}

export function wordEntry(topic: ActivityTopic, stored: string, names: Names) {
  const entry = JSON.parse(stored) as { kind: string };
  const wording = wordings.get(`${topic}.${entry.kind}`);
  if (!wording) throw new Error(`No wording is declared for the activity ${topic}.${entry.kind}.`);
  return { title: wording.title, message: wording.sentence(entry as never, names) };
}
