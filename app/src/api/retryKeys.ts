import { STILL_WORKING } from '@fcl/core/protocol/endpoint';
import { ApiError, UNCONFIRMED } from './ApiError';
import { newRequestId } from './requestId';

/** The keys of changes that were sent, and may or may not have happened. */
const inDoubt = new Map<string, string>();

/** Sends a change under a new key or, if it repeats one in doubt, under that one's, so that the server acts once. */
export async function withRetryKey<Answer>(
  change: string,
  send: (key: string) => Promise<Answer>,
): Promise<Answer> {
  const key = inDoubt.get(change) ?? newRequestId();
  inDoubt.delete(change);
  try {
    // A lost answer is asked for again at once. After a slow one the user has waited enough.
    const answer = await send(key).catch((error: ApiError) => {
      if (error.kind !== 'offline') throw error;
      return send(key);
    });
    // The user has moved on: the same change, made later, is meant afresh.
    inDoubt.clear();
    return answer;
  } catch (error) {
    const { kind, code } = error as ApiError;
    if (kind !== 'refused' || code === STILL_WORKING.code) inDoubt.set(change, key);
    throw kind === 'offline' || kind === 'slow' ? new ApiError(kind, UNCONFIRMED) : error;
  }
}
