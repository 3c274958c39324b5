import { randomBytes } from 'node:crypto';
import type { ActivityTopic } from '@fcl/core/protocol/activity';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import { z } from 'zod';

/** Entries hold ids and are put into words when read, so a deleted account leaves no name behind. */
export interface Names {
  team(teamId: string): string;
  /** A sentence to append, with what a team or the league was called. Empty once its author's account is deleted. */
  formerly(nameId: string | undefined): string;
  player(playerId: string): string;
  realTeam(realTeamId: string): string;
  /** A date and time in the league's zone. */
  time(instant: number): string;
}

type Details<Shape> = Shape extends z.ZodRawShape
  ? { [Field in keyof Shape]: z.output<Shape[Field]> }
  : never;
type Entry<Shapes> = {
  [Kind in keyof Shapes]: { kind: Kind } & (keyof Shapes[Kind] extends never
    ? unknown
    : z.input<z.ZodObject<Shapes[Kind] & z.ZodRawShape>>);
}[keyof Shapes];

interface Wording<Shape> {
  title: string;
  /** What an entry of this kind stores. A field added later needs a default. */
  details: Shape;
  sentence(details: Details<Shape>, names: Names): string;
}

const decodeKind = decoder('Activity entry', z.object({ kind: z.string() }));
const readers = new Map<string, (stored: string, names: Names) => { title: string; message: string }>();
let entriesWritten = 0;

/** Sorts by time, then by the order of writing, without a lock or a database sequence. */
function sortableId(now: number): string {
  const hex = (value: number) => value.toString(16).padStart(12, '0');
  return hex(now) + hex(entriesWritten++) + randomBytes(4).toString('hex');
}

/** Declares a feature's kinds of entry with their wording, and gives the function that records them. */
export function activityRecorder<Shapes extends Record<string, z.ZodRawShape>>(
  topic: ActivityTopic,
  kinds: { [Kind in keyof Shapes]: Wording<Shapes[Kind]> },
) {
  for (const [kind, { title, details, sentence }] of Object.entries<Wording<z.ZodRawShape>>(kinds)) {
    const decode = decoder(`Activity entry ${topic}.${kind}`, z.object(details));
    readers.set(`${topic}.${kind}`, (stored, names) => ({ title, message: sentence(decode(stored), names) }));
  }
  return async (tx: Db, leagueId: string, now: number, ...entries: Entry<Shapes>[]): Promise<void> => {
    const rows = entries.map((entry) => ({
      leagueId,
      id: sortableId(now),
      at: now,
      topic,
      entry: JSON.stringify(entry),
    }));
    if (rows.length > 0) await tx.insertInto('activity').values(rows).execute();
  };
}

export function wordEntry(topic: ActivityTopic, stored: string, names: Names) {
  const kind = `${topic}.${decodeKind(stored).kind}`;
  const read = readers.get(kind);
  if (!read) throw new Error(`No wording is declared for the activity ${kind}.`);
  return read(stored, names);
}
