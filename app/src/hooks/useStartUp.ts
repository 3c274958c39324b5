import { watchConnection } from '@/api/reachability';
import { restoreCache } from '@/api/savedCache';
import { resumeSignIn } from '@/api/signIn/signIn';
import { sendOwedSignOuts } from '@/api/signIn/signOuts';
import { useSession } from '@/stores/session';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

interface StartUp {
  isDone: boolean;
  signInError?: string;
}

async function startUp(): Promise<StartUp> {
  await Promise.all([useSession.persist.rehydrate(), restoreCache()]);
  sendOwedSignOuts();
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
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && sendOwedSignOuts()), []);
  return state;
}
