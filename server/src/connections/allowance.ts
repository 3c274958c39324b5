import { SECOND } from '@fcl/core/time';
import { SOCKET_LIMITS } from './limits';

const { messagesPerSecond, messageBurst } = SOCKET_LIMITS;
const MESSAGE_MS = SECOND / messagesPerSecond;
const BURST_MS = messageBurst * MESSAGE_MS;

/** How fast a user may send. Refused messages count too, so a flood runs into debt. */
export class Allowance {
  /** When the messages sent so far will have been paid for, at the allowed rate. */
  private paidUpAt = 0;

  get isFull(): boolean {
    return this.paidUpAt <= performance.now();
  }

  spend(): 'allowed' | 'tooFast' | 'flooding' {
    const now = performance.now();
    const debtMs = Math.max(0, this.paidUpAt - now) + MESSAGE_MS;
    if (debtMs > 2 * BURST_MS) return 'flooding';
    this.paidUpAt = now + debtMs;
    return debtMs > BURST_MS ? 'tooFast' : 'allowed';
  }
}
