import type { Random } from '@fcl/core/random';

export const INVITE_CODE_LENGTH = 6;
/** A seat's code hands over a whole team, so it is too long to guess. */
export const SEAT_CODE_LENGTH = 12;
// No 0, O, 1 or I, which are mistaken for each other.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const drawInviteCode = (random: Random, length = INVITE_CODE_LENGTH) =>
  Array.from({ length }, () => ALPHABET[Math.floor(random() * ALPHABET.length)]).join('');

export const isSeatCode = (code: string) => code.length === SEAT_CODE_LENGTH;

export const inviteCodeIn = (link: string) => /\/join\/(\w+)/i.exec(link)?.[1];

/** Takes a code as typed, or a pasted link or message that holds one. */
export const tidyInviteCode = (typed: string) =>
  (inviteCodeIn(typed) ?? typed).replace(/\s/g, '').toUpperCase();
