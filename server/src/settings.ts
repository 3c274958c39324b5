import { hostname } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';

export const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const commaSeparated = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);

const proxyAddress = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected "loopback", an address or a range such as 10.0.0.0/8',
);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  FCL_DATA_DIR: z.string().default('fcl-data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected postgres://…')
    // pg checks the certificate in these modes too, but warns that a later version will not.
    .overwrite((url) =>
      url.includes('uselibpqcompat')
        ? url
        : url.replace(/\bsslmode=(prefer|require|verify-ca)\b/, 'sslmode=verify-full'),
    )
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.email().optional(),
  TRUST_PROXY: commaSeparated(proxyAddress),
  SIGN_IN_REDIRECTS: commaSeparated(z.url()),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined> = process.env) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`A setting is not valid:\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    dataDir: resolve(data.FCL_DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? (data.SMTP_URL && defaultSender(data.SMTP_URL, data.PUBLIC_URL)),
    trustedProxies: data.TRUST_PROXY,
    signInRedirects: data.SIGN_IN_REDIRECTS,
  };
}

/** Real mail servers refuse a sender whose domain does not exist. */
function defaultSender(smtpUrl: string, publicUrl?: string): string {
  const smtp = new URL(smtpUrl);
  const senders = [decodeURIComponent(smtp.username), publicUrl && `no-reply@${new URL(publicUrl).hostname}`];
  const sender = senders.find((address) => z.email().safeParse(address).success);
  if (sender) return sender;
  // This machine's own relay takes its name, as it does for the system's mail.
  if (LOOPBACK.test(smtp.hostname)) return `no-reply@${hostname()}`;
  throw new Error('Set MAIL_FROM to an address that your mail server lets you send from.');
}
