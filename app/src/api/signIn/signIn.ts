import { createAuthRequest, findSignInPage, finishSignIn } from './authRequest';

export async function signIn(invite?: string): Promise<void> {
  const request = createAuthRequest({ invite });
  await finishSignIn(
    request,
    await request.promptAsync(await findSignInPage(), { preferEphemeralSession: true }),
  );
}

/** The phone app stays open during sign-in, so it has none to pick up. */
export async function resumeSignIn(): Promise<void> {}
