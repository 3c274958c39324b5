import helmet from '@fastify/helmet';
import { SIGN_IN } from '@fcl/core/protocol/accounts';
import { SECOND } from '@fcl/core/time';
import type { Settings } from '@fcl/server/settings';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { answerError } from './answerError';
import { addRateLimits } from './rateLimits';
import { readInTurns } from './takeTurns';

export const MAX_BODY_BYTES = 256 * 1024;

export function guardOptions({ trustedProxies }: Settings): FastifyServerOptions {
  return {
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * SECOND,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: answerError,
  };
}

export async function guardRequests(app: FastifyInstance): Promise<void> {
  const { publicUrl, signInRedirects } = app.context.settings;
  const isHttps = Boolean(publicUrl?.startsWith('https:'));
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults upgrade every request to https, which a home network does not have.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // The video that keeps a screen awake on plain http.
        mediaSrc: ["'self'", 'data:'],
        // Browsers also hold the redirect that answers a form to this list.
        formAction: ["'self'", ...[SIGN_IN.phoneReturnUrl, ...signInRedirects].map(policySourceOf)],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
  await addRateLimits(app);
  readInTurns(app);
}

function policySourceOf(url: string): string {
  const { protocol, origin } = new URL(url);
  return protocol.startsWith('http') ? origin : protocol;
}
