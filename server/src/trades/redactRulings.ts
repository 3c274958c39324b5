import type { Db } from '@fcl/server/db/database';

const REDACTED = 'Removed, as it named someone who has deleted their account';

/** A commissioner's reason is free text and may name a manager. Such a reason goes when that account does. */
export async function redactRulings(
  tx: Db,
  leagueId: string,
  namesLeaver: (text: string) => boolean,
): Promise<void> {
  const redact = (json: string) =>
    JSON.stringify(JSON.parse(json), (key, value: unknown) =>
      key === 'reason' && namesLeaver(String(value)) ? REDACTED : value,
    );

  const trades = await tx
    .selectFrom('trades')
    .select(['id', 'ruling'])
    .where('leagueId', '=', leagueId)
    .execute();
  for (const { id, ruling } of trades) {
    if (!ruling || redact(ruling) === ruling) continue;
    await tx
      .updateTable('trades')
      .set({ ruling: redact(ruling) })
      .where('id', '=', id)
      .execute();
  }

  const entries = await tx
    .selectFrom('activity')
    .select(['id', 'entry'])
    .where((eb) => eb.and({ leagueId, topic: 'trade' }))
    .execute();
  for (const { id, entry } of entries) {
    if (redact(entry) === entry) continue;
    await tx
      .updateTable('activity')
      .set({ entry: redact(entry) })
      .where((eb) => eb.and({ leagueId, id }))
      .execute();
  }
}
