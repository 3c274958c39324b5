import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';

/** Returns a function that plays a bundled sound, over any call or music, and not on a silenced phone. */
export function useSound(asset: number): () => Promise<void> {
  const player = useAudioPlayer(asset);
  return async () => {
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
    await player.seekTo(0);
    player.play();
  };
}

export const useSoundNeedsTap = (): boolean => false;
