import { createMailer } from '@fcl/server/accounts/signIn/mailer';
import type { Settings } from '@fcl/server/settings';
import { fault, type Finding, ok, warning } from './finding';

/** By nodemailer's code for the failure. */
const MENDS: Record<string, string> = {
  EAUTH:
    'Check the user and password in SMTP_URL. Percent-encode both (@ is %40); many services want an app password.',
  ETLS: 'A password is only sent encrypted. Use smtps:// on port 465, or smtp:// on a port with STARTTLS, usually 587.',
};
const ANY_OTHER =
  'Check the host and port in SMTP_URL: smtps:// is usually port 465, smtp:// 587. The host must be the name on its certificate.';

/** Connects and logs in, but sends nothing. */
export async function checkMail({ smtpUrl, mailFrom, publicUrl }: Settings): Promise<Finding> {
  if (!smtpUrl) {
    const text = 'There is none, so a friend without an invite or a signed-in device asks you for a code.';
    return publicUrl ? warning(text, 'Set SMTP_URL. Until then, "fcl codes" gives their code.') : ok(text);
  }
  const { host } = new URL(smtpUrl);
  try {
    await createMailer(smtpUrl).verify();
    return ok(`${host} lets us in. Codes will come from ${mailFrom}.`);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return fault(`${host}: ${message.trim()}`, MENDS[code] ?? ANY_OTHER);
  }
}
