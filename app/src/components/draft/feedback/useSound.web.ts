import { Asset } from 'expo-asset';
import { useMemo } from 'react';

/** A browser refuses to play until the page has been touched, and expo-audio gives no way to catch that. */
export function useSound(asset: number): () => Promise<void> {
  const audio = useMemo(() => new Audio(Asset.fromModule(asset).uri), [asset]);
  return () => audio.play();
}
