// Built apart from the app, by scripts/builds.ts. It keeps the app's own files, and never the server's data.
import { SECOND } from '@fcl/core/time';
import { matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const APP_FILES: { url: string; revision: string }[];

const PATIENCE_MS = 3 * SECOND;

/** The server's page if it comes in time, so that an upgrade shows at once; otherwise the kept one. */
async function openPage({ request }: { request: Request }): Promise<Response> {
  const fresh = fetch(request);
  const tooLate = new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null));
  const answer = await Promise.race([fresh, tooLate]).catch(() => null);
  if (answer && answer.status < 500) return answer;
  return (await matchPrecache('/index.html')) ?? fresh;
}

registerRoute(new NavigationRoute(openPage, { denylist: [/^\/auth\//] }));
precacheAndRoute(APP_FILES);
