import formBody from '@fastify/formbody';
import { SIGN_IN } from '@fcl/core/protocol/accounts';
import { tidyInviteCode } from '@fcl/core/protocol/inviteCode';
import { refuse, toRefused } from '@fcl/server/http/answerError';
import { Refused } from '@fcl/server/refused';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { CODE_PAGE_PATH, codeCard, codePageUrl, emailCard, type EmailForm, problemCard } from './cards';
import { admitNewcomer, requireOpenInvite } from './invited';
import { issueCode } from './issueCode';
import { allowedRedirects, type Authorization, authorizationSchema, authorize } from './oauth';
import { createPageFrame } from './pageFrame';
import { redeemCode } from './redeemCode';
import { findWaitingSignIn, ticketFor } from './tickets';

const BAD_LINK = {
  code: 'badLink',
  message: 'This sign-in link is not valid here. Start again from the app.',
};
const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
const CODE_GONE = 'That code has expired or has no tries left. Ask for a new one.';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const emailPage = { hide: true, querystring: authorizationSchema };
const codePage = { hide: true, querystring: authorizationSchema.extend({ ticket: z.string() }) };
const emailForm = { ...emailPage, body: z.object({ email: z.string(), invite: z.string().optional() }) };
const codeForm = { ...codePage, body: z.object({ code: z.string() }) };

/** The two pages that the app opens to sign someone in. They work without scripts or cookies. */
export async function signInPages(scope: FastifyInstance): Promise<void> {
  const pages = scope.withTypeProvider<ZodTypeProvider>();
  const { context } = scope;
  const frame = createPageFrame();
  const hasMail = Boolean(context.settings.smtpUrl);

  const show = (reply: FastifyReply, card: string) =>
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(frame(card));

  const showEmailPage = (reply: FastifyReply, query: Authorization, form?: EmailForm) =>
    show(reply, emailCard(query, hasMail, form));

  async function showCodePage(
    reply: FastifyReply,
    query: Authorization & { ticket: string },
    error?: string,
  ) {
    const { ticket, ...authorization } = query;
    const waiting = await findWaitingSignIn(context, ticket);
    return waiting
      ? show(reply, codeCard(authorization, ticket, waiting, error))
      : showEmailPage(reply, authorization, { errors: { email: CODE_GONE } });
  }

  await pages.register(formBody);
  pages.setErrorHandler((error: FastifyError, request, reply) => {
    const refused = error.validation ? new Refused(400, BAD_LINK) : toRefused(error, request);
    return show(refuse(reply, refused), problemCard(refused.message, context.settings.publicUrl));
  });
  pages.addHook<{ Querystring: Authorization }>('preHandler', async (request) => {
    await scope.limitRate[request.method === 'POST' ? 'signIn' : 'address'](request);
    if (!allowedRedirects(context.settings, request.host).includes(request.query.redirect_uri))
      throw new Refused(400, BAD_LINK);
  });

  pages.get(SIGN_IN.pagePath, { schema: emailPage }, ({ query }, reply) => showEmailPage(reply, query));

  pages.post(SIGN_IN.pagePath, { schema: emailForm }, async (request, reply) => {
    const { query, body, host } = request;
    const { data: email } = emailSchema.safeParse(body.email);
    if (!email) return showEmailPage(reply.code(400), query, { ...body, errors: { email: BAD_EMAIL } });

    const invite = hasMail ? '' : tidyInviteCode(body.invite || query.invite || '');
    try {
      if (invite) await requireOpenInvite(request, invite);
      const userId = invite && (await admitNewcomer(context, email, query.code_challenge));
      if (userId) return reply.redirect(await authorize(context, host, { ...query, invite }, userId), 303);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      // An old invite link must not hold up a member, who goes on to the code.
      if (body.invite)
        return showEmailPage(refuse(reply, error), query, { ...body, errors: { invite: error.message } });
    }

    const [onward, ticket] = [{ ...query, ...(invite && { invite }) }, ticketFor(query, email)];
    try {
      await issueCode(context, ticket, email);
      // A phone may reload the page while its owner fetches the code; after a redirect, that sends no second one.
      return reply.redirect(codePageUrl(onward, ticket), 303);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      // With mail down, a code from the host or from another device can still be typed.
      return showCodePage(refuse(reply, error), { ...onward, ticket }, error.message);
    }
  });

  pages.get(CODE_PAGE_PATH, { schema: codePage }, ({ query }, reply) => showCodePage(reply, query));

  pages.post(CODE_PAGE_PATH, { schema: codeForm }, async ({ query, body, host }, reply) => {
    try {
      const userId = await redeemCode(context, {
        ticket: query.ticket,
        code: body.code,
        challenge: query.code_challenge,
      });
      return reply.redirect(await authorize(context, host, query, userId), 303);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      return showCodePage(refuse(reply, error), query, error.message);
    }
  });
}
