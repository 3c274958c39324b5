import type { Random } from '@fcl/core/random';

export const INVITE_CODE_LENGTH = 6;
// No 0, O, 1 or I, which are mistaken for each other.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const drawInviteCode = (random: Random) =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[Math.floor(random() * ALPHABET.length)]).join('');

export const tidyInviteCode = (typed: string) => typed.replace(/\s/g, '').toUpperCase();
