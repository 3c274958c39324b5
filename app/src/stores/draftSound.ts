import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useDraftSound = create<{ isMuted: boolean }>()(
  persist((): { isMuted: boolean } => ({ isMuted: false }), {
    name: 'draftSound',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const toggleMute = () => useDraftSound.setState(({ isMuted }) => ({ isMuted: !isMuted }));
