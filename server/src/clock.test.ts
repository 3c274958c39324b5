import { DAY, HOUR, MINUTE, SECOND } from '@fcl/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SteadyClock } from './clock';

function machine() {
  const system = { wall: Date.parse('2027-03-01T12:00:00Z'), steady: 0 };
  const clock = new SteadyClock({ wall: () => system.wall, steady: () => system.steady });
  function run(ms) {
    system.wall += ms;
    system.steady += ms;
    return clock.now();
  }
  return { system, clock, run };
}

test('never goes back, nor falls behind the system, however that is set', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: -HOUR, max: HOUR }), fc.nat(HOUR)), { maxLength: 20 });
  fc.assert(
    fc.property(steps, (changes) => {
      const { system, clock, run } = machine();
      for (const [setByMs, runMs] of changes) {
        const before = clock.now();
        system.wall += setByMs;
        expect(run(runMs)).toBeGreaterThanOrEqual(Math.max(before, system.wall));
      }
    }),
    { seed: 1 },
  );
});

test('keeps a second a second while a timer counts down, and rejoins the system afterwards', () => {
  const { system, clock, run } = machine();
  const startedAt = clock.now();
  clock.after(15 * SECOND, () => undefined)();
  system.wall -= HOUR;
  expect(run(15 * SECOND)).toBe(startedAt + 15 * SECOND);
  expect(run(HOUR) - system.wall).toBe(HOUR / 2);
  expect(run(HOUR)).toBe(system.wall);
});

test('counts sleep as time that passed, also while it is ahead, and a setting back as none', () => {
  const { system, clock } = machine();
  system.wall -= HOUR;
  expect(clock.realNow()).toBe(0);
  system.wall += 10 * MINUTE;
  expect(clock.realNow()).toBe(10 * MINUTE);
});

test('follows another process that is ahead, but not a time that was days wrong', () => {
  const { system, clock } = machine();
  clock.notBefore(system.wall + 2 * DAY);
  expect(clock.now()).toBe(system.wall);
  clock.notBefore(system.wall + HOUR);
  expect(clock.now()).toBe(system.wall + HOUR);
  system.wall -= 2 * DAY;
  expect(clock.now()).toBe(system.wall);
});
