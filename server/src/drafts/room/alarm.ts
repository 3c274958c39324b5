import type { Clock } from '@fcl/server/clock';

/** Rings no later than it is set for. Setting it later, as every bid does, costs nothing: it just rings early. */
export class Alarm {
  private ringsAt = Infinity;
  private cancelTimer?: () => void;

  constructor(
    private readonly clock: Clock,
    private readonly ring: () => void,
  ) {}

  get isSet(): boolean {
    return this.ringsAt < Infinity;
  }

  set(at: number): void {
    if (at >= this.ringsAt) return;
    this.clear();
    this.ringsAt = at;
    this.cancelTimer = this.clock.after(at - this.clock.now(), () => {
      this.ringsAt = Infinity;
      this.ring();
    });
  }

  clear(): void {
    this.cancelTimer?.();
    this.ringsAt = Infinity;
  }
}
