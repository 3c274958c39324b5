import type { CategoryId } from '@fcl/core/cricket/categories';
import { seededRandom, shuffled } from '@fcl/core/random';

export interface Temperament {
  /** The categories that it rates a little above their due. */
  favourites: readonly CategoryId[];
  /** From 0, which fights for every category, to 1, which gives up on those that it is losing. */
  resignation: number;
  /** What it will pay, as a share of what it thinks a player is worth. */
  boldness: number;
  /** Above 0 it pays extra for stars and fills up cheaply; below 0 it prefers depth. */
  starBias: number;
  /** The share of the way to the going rate that it covers in one bid. */
  stride: number;
  /** What it will pay to keep a player of its own franchise, as a multiple of what it would bid. */
  loyalty: number;
}

const STEADY: Temperament = {
  favourites: [],
  resignation: 0.4,
  boldness: 1,
  starBias: 0,
  stride: 0.55,
  loyalty: 1.15,
};
const STAR_HUNTER: Temperament = {
  ...STEADY,
  favourites: ['boundaries', 'forties'],
  resignation: 0.7,
  starBias: 0.05,
  stride: 0.75,
};
const BARGAIN_HUNTER: Temperament = {
  ...STEADY,
  favourites: ['economy', 'dotBalls'],
  boldness: 0.97,
  stride: 0.4,
};
const SQUAD_BUILDER: Temperament = { ...STEADY, favourites: ['dismissals', 'strikeRate'], starBias: -0.05 };
const DIEHARD: Temperament = { ...STEADY, favourites: ['wickets', 'runs'], boldness: 1.03, loyalty: 1.3 };

const TEMPERAMENTS = [STEADY, STAR_HUNTER, BARGAIN_HUNTER, SQUAD_BUILDER, DIEHARD];

/** Dealt round the table, so that a room has some of each. */
export const temperamentOf = (seed: number, seat: number): Temperament =>
  shuffled(TEMPERAMENTS, seededRandom(seed))[seat % TEMPERAMENTS.length] ?? STEADY;
