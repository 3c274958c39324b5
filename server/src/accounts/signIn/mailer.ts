import { SECOND } from '@fcl/core/time';
import { createTransport } from 'nodemailer';

const PATIENCE_MS = 10 * SECOND;

export const createMailer = (smtpUrl: string) =>
  createTransport({
    url: smtpUrl,
    // Otherwise a server that offers no STARTTLS, or anyone in between, is sent the password in the clear.
    requireTLS: new URL(smtpUrl).password !== '',
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
