import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { clearCache } from '../api/cache';

interface Session {
  token: string | null;
  isRestored: boolean;
}

export const useSession = create<Session>()(
  persist((): Session => ({ token: null, isRestored: false }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token }) => ({ token }),
    onRehydrateStorage: () => markRestored,
  }),
);

function markRestored(): void {
  useSession.setState({ isRestored: true });
}

export const beginSession = (token: string) => useSession.setState({ token });

export function endSession(): void {
  useSession.setState({ token: null });
  clearCache();
}
