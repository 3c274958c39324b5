import { watchConnection } from '@/api/reachability';
import { restoreCache } from '@/api/savedCache';
import { resumeSignIn } from '@/api/signIn/signIn';
import { useSession } from '@/stores/session';
import { useEffect, useState } from 'react';

interface StartUp {
  isDone: boolean;
  signInError?: string;
}

async function startUp(): Promise<StartUp> {
  await Promise.all([useSession.persist.rehydrate(), restoreCache()]);
  try {
    await resumeSignIn();
    return { isDone: true };
  } catch (error) {
    return { isDone: true, signInError: (error as Error).message };
  }
}

/** Reads the session and saved data from storage, so that the first screen can draw with no network. */
export function useStartUp(): StartUp {
  const [state, setState] = useState<StartUp>({ isDone: false });
  useEffect(() => {
    void startUp().then(setState);
    return watchConnection();
  }, []);
  return state;
}
