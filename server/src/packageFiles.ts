import { fileURLToPath } from 'node:url';

// This file and the bundle (server/dist/fcl.js) are equally deep, so one path serves both.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const STARTER_POOL_FILE = fromRoot('server/assets/starter-pool.csv');
export const WEB_BUILD_DIR = fromRoot('app/dist');
