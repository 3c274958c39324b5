import { randomInt } from 'node:crypto';
import type { Random } from '@fcl/core/random';

const STEPS = 2 ** 47;

/** For draws that nobody should be able to predict: invite codes and the draft order. */
export const secureRandom: Random = () => randomInt(STEPS) / STEPS;
