import { spawnSync } from 'node:child_process';
import { findProgram } from '../support/findProgram';

export const findFirefox = () => process.env.FIREFOX_PATH ?? findProgram('firefox-esr', 'firefox');

/** The loader complains when a library to preload is missing. */
const hasNssWrapper = () =>
  spawnSync('true', { env: { ...process.env, LD_PRELOAD: 'libnss_wrapper.so' } }).stderr?.length === 0;

export const findWebKit = () =>
  findProgram('Xvfb') && hasNssWrapper() ? findProgram('WebKitWebDriver') : undefined;
