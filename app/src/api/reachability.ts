import { setReachable, useConnection } from '@/stores/connection';
import { done } from '@fcl/core/protocol/fields';
import { SECOND } from '@fcl/core/time';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { serverUrl } from './serverUrl';

const PROBE_EVERY_MS = 2 * SECOND;
const PROBE_PATIENCE_MS = 5 * SECOND;

export function reportServer(didAnswer: boolean): void {
  setReachable('api', didAnswer);
  // An answer outweighs the device's own opinion: a host's laptop needs no network to reach itself.
  if (didAnswer) setReachable('network', true);
}

export async function isServerAt(url: string): Promise<boolean> {
  const options = { timeout: PROBE_PATIENCE_MS, validateStatus: null };
  const answer = await axios.get(`${url}/health`, options).catch(() => null);
  // A server that cannot store anything can still be read.
  return done.safeParse(answer?.data).success || answer?.data?.code === 'unavailable';
}

export const probeServer = async () => reportServer(await isServerAt(serverUrl()));

/** Notices going offline, finds the way back by itself, and has open screens reload then and on return to the app. */
export function watchConnection(): () => void {
  // Left alone, netinfo polls a Google address. Only our server matters, and only while it is out of reach.
  NetInfo.configure({ reachabilityUrl: `${serverUrl()}/health`, reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    setReachable('network', isConnected !== false);
    if (isConnected) probeIfOffline();
  });
  const stopStore = useConnection.subscribe(({ network, api }) => onlineManager.setOnline(network && api));
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  return () => {
    stopNetwork();
    stopStore();
    appState.remove();
    clearInterval(timer);
  };
}

function probeIfOffline(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  // Only good news is reported: an old probe may time out after a newer one got through.
  void isServerAt(serverUrl()).then((didAnswer) => didAnswer && reportServer(true));
}
