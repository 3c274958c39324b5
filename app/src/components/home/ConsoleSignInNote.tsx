import { AttentionCard } from '@/components/AttentionCard';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatDateTime } from '@/format/time';
import { useAction } from '@/hooks/useAction';
import { markSignInsSeen, revokeOtherSessions } from '@/services/accounts';
import { listOf } from '@fcl/core/text/phrases';

/** Whoever can read the server's console can sign in as anyone, so an account's owner is told of each time. */
export function ConsoleSignInNote({ times }: { times: number[] }) {
  const dismiss = useAction(() => markSignInsSeen(Math.max(...times)));
  const revoke = useAction(revokeOtherSessions);
  if (times.length === 0) return null;

  const when = listOf(times.map((time) => formatDateTime(time)));
  return (
    <AttentionCard message={`Someone signed in as you with a code from the host's console on ${when}.`}>
      <Notice message={(dismiss.error ?? revoke.error)?.message} />
      <Button online compact label="That was me" busy={dismiss.isBusy} onPress={dismiss.run} />
      <Button
        online
        compact
        kind="secondary"
        label="Sign out my other devices"
        busy={revoke.isBusy}
        onPress={revoke.run}
      />
    </AttentionCard>
  );
}
