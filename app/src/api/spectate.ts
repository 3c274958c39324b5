import { getSpectatorRoom, SPECTATOR_SOCKET_PATH, type SpectatorRoom } from '@fcl/core/protocol/bigScreen';
import { CLOSE_CODES, type ServerMessage } from '@fcl/core/protocol/socket';
import { SECOND } from '@fcl/core/time';
import axios from 'axios';
import { serverUrl } from './serverUrl';
import { retryDelayMs, SocketLink } from './socketLink';

export type Reception = 'connecting' | 'live' | 'lost' | 'full' | 'withdrawn';

interface Spectator {
  onMessage(message: ServerMessage): void;
  onRoom(room: SpectatorRoom): void;
  onReception(reception: Reception): void;
}

/** Follows a draft by its big screen's code, apart from any session, until the link is withdrawn. Returns how to stop. */
export function spectate(code: string, spectator: Spectator): () => void {
  let link: SocketLink | undefined;
  let reading: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect() {
    link = new SocketLink(code, { onOpen: () => undefined, onMessage, onLost }, SPECTATOR_SOCKET_PATH);
  }

  function onMessage(message: ServerMessage) {
    spectator.onMessage(message);
    if (message.type === 'state' || message.type === 'roomChanged') void readRoom();
  }

  async function readRoom() {
    reading?.abort();
    const { signal } = (reading = new AbortController());
    const options = { signal, timeout: 15 * SECOND, headers: { Authorization: `Bearer ${code}` } };
    const answer = await axios
      .get<SpectatorRoom>(serverUrl() + getSpectatorRoom.path, options)
      .catch(() => null);
    if (signal.aborted) return;
    if (!answer) return onLost();
    failures = 0;
    spectator.onRoom(answer.data);
    spectator.onReception('live');
  }

  function onLost(closeCode?: number) {
    stop();
    if (closeCode === CLOSE_CODES.signedOut) return spectator.onReception('withdrawn');
    spectator.onReception(closeCode === CLOSE_CODES.overLimit ? 'full' : 'lost');
    retryTimer = setTimeout(connect, retryDelayMs(failures++));
  }

  function stop() {
    clearTimeout(retryTimer);
    reading?.abort();
    link?.close();
  }

  if (code) connect();
  else spectator.onReception('withdrawn');
  return stop;
}
