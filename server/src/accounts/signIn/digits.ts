import { randomInt } from 'node:crypto';

export const CODE_MINUTES = 10;

export const shortCode = () => String(randomInt(1_000_000)).padStart(6, '0');
/** Too long to guess, however many tries are made. */
export const longCode = () => `${shortCode()}-${shortCode()}`;
export const digitsOf = (code: string) => code.replace(/\D/g, '');
