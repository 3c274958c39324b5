/** What the app has stored in a browser after signing in. */
export function signedInStorage(origin: string, token: string | undefined) {
  const session = { name: 'session', value: JSON.stringify({ state: { token }, version: 0 }) };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}
