import { z } from 'zod';

const HOME_NETWORK = /^(localhost|[\d.]+|[\w-]+\.local)(:\d+)?(\/|$)/i;

/** Reads an address as people type it, or any link into the app, such as an invite. */
export const serverAddressSchema = z
  .string()
  .trim()
  .overwrite((typed) =>
    typed.includes('://') ? typed : `${HOME_NETWORK.test(typed) ? 'http' : 'https'}://${typed}`,
  )
  .pipe(
    z.url({
      protocol: /^https?$/,
      error: 'Enter an address such as cricket.example.com or 192.168.1.20:3000.',
    }),
  )
  .transform((url) => new URL(url).origin);
