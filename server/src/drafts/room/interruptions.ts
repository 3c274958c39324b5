import { LONGEST_NORMAL_GAP_MS } from './downtimeWatch';
import type { Mailbox } from './mailbox';
import { countdownOf, isOutage } from './outage';
import type { Room } from './room';

/** Turns a room's `downtime` messages into an `interrupted` one, if it is owed the pause that follows an outage. */
export class Interruptions {
  private stepStartedAt = 0;

  constructor(
    private readonly room: Room,
    private readonly mailbox: Mailbox,
  ) {}

  get arePossible(): boolean {
    return (
      this.room.services.downtime.isSuspected ||
      this.mailbox.has(({ type }) => type === 'downtime' || type === 'interrupted')
    );
  }

  startStep(): void {
    this.stepStartedAt = this.room.services.context.clock.realNow();
  }

  /** A step that hung, as on a lock, was downtime for this room even if the process was well. */
  endStep(): void {
    const downMs = this.room.services.context.clock.realNow() - this.stepStartedAt;
    if (downMs > LONGEST_NORMAL_GAP_MS) this.room.post({ type: 'downtime', downMs, isHang: true });
    this.stepStartedAt += downMs;
  }

  async judgeDowntime(): Promise<void> {
    const { services, state, draftId } = this.room;
    const all = this.mailbox.all('downtime');
    const longest = (some: typeof all) => Math.max(0, ...some.map(({ downMs }) => downMs));
    // A hang while this process was well was the database's, which an idle process would not have noticed.
    const isOursAlone = longest(all) <= longest(all.filter(({ isHang }) => !isHang)) + LONGEST_NORMAL_GAP_MS;
    const matters = isOutage(state, longest(all), services.context.clock.now());
    if (matters && !(isOursAlone && (await services.others.isCarriedElsewhere(draftId)))) this.interrupt();
    this.mailbox.removeAll('downtime');
    this.startStep();
  }

  interrupt(): void {
    const countdown = countdownOf(this.room.state);
    this.mailbox.removeAll('interrupted');
    if (countdown) this.room.post({ type: 'interrupted', countdown });
  }
}
