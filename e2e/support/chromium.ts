import { findProgram } from './findProgram';

/** Resolves to loopback, but is not a secure context, just like an address on a home network. */
export const LAN_HOST = 'cricket.test';

export const findChromium = () =>
  process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome');

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
  ],
};
