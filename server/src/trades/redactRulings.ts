import type { Db } from '@fcl/server/db/database';

const REDACTED = 'Removed, as it named someone who has deleted their account';

/** A commissioner's reason is free text. One in which they named themselves goes when their account does. */
export async function redactRulings(
  tx: Db,
  userId: string,
  namesThem: (text: string) => boolean,
): Promise<void> {
  const redact = (json: string) =>
    JSON.stringify(JSON.parse(json), (key, value: unknown) =>
      key === 'reason' && namesThem(String(value)) ? REDACTED : value,
    );

  const trades = await tx
    .selectFrom('trades')
    .select(['id', 'leagueId', 'ruling'])
    .where('ruledBy', '=', userId)
    .execute();
  for (const { id: tradeId, leagueId, ruling } of trades) {
    await tx
      .updateTable('trades')
      .set({ ruling: ruling && redact(ruling) })
      .where('id', '=', tradeId)
      .execute();
    const entries = await tx
      .selectFrom('activity')
      .select(['id', 'entry'])
      .where((eb) => eb.and({ leagueId, topic: 'trade' }))
      .where('entry', 'like', `%${tradeId}%`)
      .execute();
    for (const { id, entry } of entries)
      await tx
        .updateTable('activity')
        .set({ entry: redact(entry) })
        .where((eb) => eb.and({ leagueId, id }))
        .execute();
    const kept = await tx
      .selectFrom('requests')
      .selectAll()
      .where('answer', 'like', `%${tradeId}%`)
      .execute();
    for (const { userId: callerId, key, answer } of kept)
      await tx
        .updateTable('requests')
        .set({ answer: answer && redact(answer) })
        .where((eb) => eb.and({ userId: callerId, key }))
        .execute();
  }
}
