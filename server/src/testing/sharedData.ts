import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Real matches and squad lists, which we may not redistribute, kept beside the checkout. */
export const sharedData = (path = '') =>
  fileURLToPath(new URL(`../../../../shared/data/${path}`, import.meta.url));
export const hasSharedData = existsSync(sharedData());
