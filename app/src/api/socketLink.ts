import {
  type ClientMessage,
  isEventMessage,
  type ServerMessage,
  SOCKET_PATH,
} from '@fcl/core/protocol/socket';
import { openSocket } from './openSocket';
import { observeServerTime } from './serverClock';
import { serverUrl } from './serverUrl';
import { SilenceWatch } from './silenceWatch';

const HEARTBEAT_MS = 4000;
const PATIENCE_MS = 6000;
/** A slower answer says too little about the server's clock, so it is asked again at once. */
const SLOW_ROUND_TRIP_MS = 1000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 5000;

/** The random part keeps a restarted server from meeting every phone at once. */
export const retryDelayMs = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (1 - Math.random() / 2);

interface Handlers {
  onOpen: () => void;
  onMessage: (message: ServerMessage) => void;
  /** Without a code if the server simply went quiet. */
  onLost: (closeCode?: number) => void;
  /** The line has gone quiet for long enough to say so, or has been heard again. */
  onDoubt?: (isDoubted: boolean) => void;
  /** Whether a draft's clock is running, so that every second of silence counts. */
  isUrgent?: () => boolean;
}

/** One connection and its heartbeat, which finds a dead line and keeps the server's time. */
export class SocketLink {
  isOpen = false;
  private readonly socket: WebSocket;
  private readonly silence = new SilenceWatch({
    onQuiet: () => this.probe(),
    onDoubt: (isDoubted) => this.handlers.onDoubt?.(isDoubted),
    onDead: () => this.handlers.onLost(),
  });
  private ping = { number: 0, sentAt: 0 };
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    token: string,
    private readonly handlers: Handlers,
    path = SOCKET_PATH,
  ) {
    this.socket = openSocket(serverUrl().replace(/^http/, 'ws') + path, token);
    this.socket.onopen = () => {
      this.isOpen = true;
      this.probe();
      handlers.onOpen();
    };
    this.socket.onmessage = ({ data }) => this.receive(JSON.parse(data) as ServerMessage);
    this.socket.onclose = ({ code }) => handlers.onLost(code);
    this.after(PATIENCE_MS, handlers.onLost);
  }

  send(message: ClientMessage): void {
    if (this.isOpen) this.socket.send(JSON.stringify(message));
  }

  sendCommand(message: ClientMessage): void {
    this.send(message);
    this.silence.expectAnswer();
  }

  /** Pings now, and gives the line up unless it answers in time. */
  probe(patienceMs = PATIENCE_MS): void {
    this.ping = { number: this.ping.number + 1, sentAt: Date.now() };
    this.after(patienceMs, this.handlers.onLost);
    this.send({ type: 'ping', id: String(this.ping.number) });
  }

  /** Nothing is heard afterwards, not even messages that were already on their way. */
  close(): void {
    clearTimeout(this.timer);
    this.silence.stop();
    this.isOpen = false;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
  }

  private receive(message: ServerMessage): void {
    if (message.type === 'state') observeServerTime(message.serverTime);
    if (isEventMessage(message)) observeServerTime(message.at);
    if (message.type === 'pong' && message.id === String(this.ping.number)) {
      const roundTripMs = Math.abs(Date.now() - this.ping.sentAt);
      observeServerTime(message.serverTime, roundTripMs);
      this.after(roundTripMs > SLOW_ROUND_TRIP_MS ? 0 : HEARTBEAT_MS, () => this.probe());
    }
    this.handlers.onMessage(message);
    if (this.isOpen) this.silence.heard(this.handlers.isUrgent?.() ?? false);
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => action(), delayMs);
  }
}
