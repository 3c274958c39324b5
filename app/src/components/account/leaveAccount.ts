import { forgetEntryLink } from '@/navigation/entryLink';
import { endSession } from '@/stores/session';

/** Unlike a session that merely ran out, the next sign-in starts from Home. */
export function leaveAccount(): void {
  endSession();
  forgetEntryLink();
}
