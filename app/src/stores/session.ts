import { clearCache } from '@/api/savedCache';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  token: string | null;
  /** What was typed on Sign in, in a phone app that was built without a server's address. */
  serverAddress: string;
  /** Sessions that have ended here, and that their server has yet to hear about. */
  owedSignOuts: { server: string; tokenHash: string }[];
}

export const useSession = create<Session>()(
  persist((): Session => ({ token: null, serverAddress: '', owedSignOuts: [] }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    // The app's start-up reads it, behind the splash.
    skipHydration: true,
  }),
);

export const beginSession = (token: string) => useSession.setState({ token });

/** Forgets the user, in memory and in storage. */
export function endSession(): void {
  useSession.setState({ token: null });
  clearCache();
}
