import { Asset } from 'expo-asset';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { onEveryTap } from './onEveryTap';

// Safari wants each audio element started inside a tap, but one tap wakes an AudioContext for every sound.
let speaker: AudioContext | undefined;

const useSpeaker = create(() => ({ needsTap: false }));

/** True after a page load and, on an iPhone, after a call or a locked screen. */
export const useSoundNeedsTap = () => useSpeaker().needsTap;

const SET_UP_MS = 100;
/** Long enough for a browser that needs no tap to have started by itself. */
const START_MS = 500;

function openSpeaker(): AudioContext {
  const opened = new AudioContext();
  const report = () => useSpeaker.setState({ needsTap: opened.state !== 'running' });
  const firstReport = setTimeout(report, START_MS);
  opened.addEventListener('statechange', report);
  onEveryTap(() => {
    if (opened.state === 'running') return;
    // If this does not start it, the device has no sound, and more taps would not help.
    clearTimeout(firstReport);
    useSpeaker.setState({ needsTap: false });
    opened.resume().catch(() => undefined);
  });
  return opened;
}

/** Decoding needs no speaker, so that it is done before the first cue. */
async function decode(asset: number): Promise<AudioBuffer> {
  const file = await fetch(Asset.fromModule(asset).uri);
  return new OfflineAudioContext(1, 1, 44_100).decodeAudioData(await file.arrayBuffer());
}

export function useSound(asset: number): () => Promise<void> {
  const sound = useRef<Promise<AudioBuffer | null>>(null);
  useEffect(() => {
    // After the room's first paint.
    const timer = setTimeout(() => {
      speaker ??= openSpeaker();
      sound.current = decode(asset).catch(() => null);
    }, SET_UP_MS);
    return () => clearTimeout(timer);
  }, [asset]);

  return async () => {
    const buffer = (await sound.current) ?? (await decode(asset));
    // A sleeping speaker would save its sounds up, and play them all at the next tap.
    if (speaker?.state !== 'running') return;
    const source = new AudioBufferSourceNode(speaker, { buffer });
    source.connect(speaker.destination);
    source.start();
  };
}
