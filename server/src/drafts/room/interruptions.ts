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
    if (downMs > LONGEST_NORMAL_GAP_MS) this.room.post({ type: 'downtime', downMs, of: 'step' });
    this.stepStartedAt += downMs;
  }

  async judgeDowntime(): Promise<void> {
    const { services, state, history } = this.room;
    const all = this.mailbox.all('downtime');
    const longest = { process: 0, step: 0, countdown: 0 };
    for (const { of = 'process', downMs } of all) longest[of] = Math.max(longest[of], downMs);
    // A hang while this process was well was the database's, which an idle process would not have noticed.
    const isOursAlone = longest.step <= longest.process + LONGEST_NORMAL_GAP_MS;
    const matters = isOutage(state, Math.max(...Object.values(longest)), services.context.clock.now());
    if (matters && !(isOursAlone && (await services.others.isCarriedElsewhere(history)))) this.interrupt();
    // Any that came during the wait for an answer has yet to be judged.
    for (const judged of all) this.mailbox.finish(judged);
    this.startStep();
  }

  interrupt(): void {
    const countdown = countdownOf(this.room.state);
    this.mailbox.removeAll('interrupted');
    if (countdown) this.room.post({ type: 'interrupted', countdown });
  }
}
