import formBody from '@fastify/formbody';
import { SIGN_IN } from '@fcl/core/protocol/accounts';
import { toRefused } from '@fcl/server/http/answerError';
import { Refused } from '@fcl/server/refused';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { CODE_PAGE_PATH, codeCard, codePageUrl, emailCard, problemCard } from './cards';
import { findWaitingCode, issueCode, redeemCode } from './codes';
import { allowedRedirects, type Authorization, authorizationSchema, authorize } from './oauth';
import { createPageFrame } from './pageFrame';

const BAD_LINK = {
  code: 'badLink',
  message: 'This sign-in link is not valid here. Start again from the app.',
};
const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
const CODE_GONE = 'That code has expired or has no tries left. Ask for a new one.';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const emailPage = { hide: true, querystring: authorizationSchema };
const codePage = { hide: true, querystring: authorizationSchema.extend({ ticket: z.string() }) };
const emailForm = { ...emailPage, body: z.object({ email: z.string() }) };
const codeForm = { ...codePage, body: z.object({ code: z.string() }) };

/** The two pages that the app opens to sign someone in. They work without scripts or cookies. */
export async function signInPages(scope: FastifyInstance): Promise<void> {
  const pages = scope.withTypeProvider<ZodTypeProvider>();
  const { context } = scope;
  const frame = createPageFrame();

  const show = (reply: FastifyReply, card: string) =>
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(frame(card));

  async function showCodePage(
    reply: FastifyReply,
    query: Authorization & { ticket: string },
    error?: string,
  ) {
    const { ticket, ...authorization } = query;
    const waiting = await findWaitingCode(context, ticket);
    return show(
      reply,
      waiting ? codeCard(authorization, waiting, error) : emailCard(authorization, '', CODE_GONE),
    );
  }

  await pages.register(formBody);
  pages.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, message } = error.validation ? new Refused(400, BAD_LINK) : toRefused(error, request);
    return show(reply.code(statusCode), problemCard(message, context.settings.publicUrl));
  });
  pages.addHook<{ Querystring: Authorization }>('preHandler', async (request) => {
    await scope.limitRate[request.method === 'POST' ? 'signIn' : 'address'](request);
    if (!allowedRedirects(context.settings, request.host).includes(request.query.redirect_uri))
      throw new Refused(400, BAD_LINK);
  });

  pages.get(SIGN_IN.pagePath, { schema: emailPage }, ({ query }, reply) => show(reply, emailCard(query)));

  pages.post(SIGN_IN.pagePath, { schema: emailForm }, async ({ query, body }, reply) => {
    const { data: email } = emailSchema.safeParse(body.email);
    if (!email) return show(reply.code(400), emailCard(query, body.email, BAD_EMAIL));
    try {
      // A phone may reload the page while its owner fetches the code; after a redirect, that sends no second one.
      return reply.redirect(codePageUrl(query, await issueCode(context, email)), 303);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      return show(reply.code(error.statusCode), emailCard(query, email, error.message));
    }
  });

  pages.get(CODE_PAGE_PATH, { schema: codePage }, ({ query }, reply) => showCodePage(reply, query));

  pages.post(CODE_PAGE_PATH, { schema: codeForm }, async ({ query, body, host }, reply) => {
    try {
      const userId = await redeemCode(context, query.ticket, body.code.replace(/\D/g, ''));
      return reply.redirect(await authorize(context, host, query, userId), 303);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      return showCodePage(reply.code(error.statusCode), query, error.message);
    }
  });
}
