import { setReachable, useConnection, useIsLineDoubted } from '@/stores/connection';
import { endSession, useSession } from '@/stores/session';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { type ClientMessage, CLOSE_CODES, type ServerMessage } from '@fcl/core/protocol/socket';
import type { Refusal } from '@fcl/core/refusal';
import { AppState } from 'react-native';
import { newRequestId } from './requestId';
import { retryDelayMs, SocketLink } from './socketLink';

/** A line that died while the phone slept must be replaced well within a Right to Match window. */
const WAKING_PATIENCE_MS = 1500;

const OFFLINE: Refusal = { code: 'offline', message: 'You are offline, so that was not sent.' };
const UNANSWERED: Refusal = {
  code: 'unanswered',
  message: 'The connection dropped before an answer came. Check the room once you are back.',
};

type Topic = { draftId: string } | { leagueId: string };

interface Subscription {
  topic: Topic;
  onMessage: (message: ServerMessage) => void;
  /** Whether a dead line must be noticed within seconds. */
  isUrgent?: () => boolean;
}

const subscriptions = new Set<Subscription>();
const awaitedAnswers = new Map<string, (refusal: Refusal | null) => void>();
let link: SocketLink | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

function subscriptionsTo(subject: object): Subscription[] {
  const { draftId, leagueId } = subject as { draftId?: string; leagueId?: string };
  return [...subscriptions].filter(({ topic }) =>
    'draftId' in topic ? topic.draftId === draftId : topic.leagueId === leagueId,
  );
}

const farewell = (topic: Topic): ClientMessage =>
  'draftId' in topic ? { type: 'leave', ...topic } : { type: 'unwatch', ...topic };

/** Asks for a topic afresh: a room answers with its `state`, a league with `watching`. */
export function resync(topic: Topic): void {
  link?.send('draftId' in topic ? { type: 'join', ...topic } : { type: 'watch', ...topic, changes: true });
}

/** Follows a room or a league, across reconnections. The socket is open only while something is followed. */
export function subscribe(
  topic: Topic,
  onMessage: Subscription['onMessage'],
  isUrgent?: () => boolean,
): () => void {
  const subscription = { topic, onMessage, isUrgent };
  subscriptions.add(subscription);
  resync(topic);
  connect();
  return () => {
    subscriptions.delete(subscription);
    if (subscriptionsTo(topic).length === 0) link?.send(farewell(topic));
    if (subscriptions.size > 0) return;
    disconnect();
    setReachable('socket', true);
  };
}

/** Resolves to the refusal, or to null once accepted. A command is sent now or never. */
export function sendCommand(draftId: string, command: DraftCommand): Promise<Refusal | null> {
  if (!link?.isOpen) return Promise.resolve(OFFLINE);
  const id = newRequestId();
  const answer = new Promise<Refusal | null>((resolve) => awaitedAnswers.set(id, resolve));
  link.sendCommand({ ...command, id, draftId });
  return answer;
}

function settle(id: string, refusal: Refusal | null): void {
  awaitedAnswers.get(id)?.(refusal);
  awaitedAnswers.delete(id);
}

function connect(): void {
  const { token } = useSession.getState();
  if (link || !token || subscriptions.size === 0 || !useConnection.getState().network) return;
  clearTimeout(retryTimer);
  link = new SocketLink(token, {
    onOpen: resyncAll,
    onMessage: deliver,
    onLost: retry,
    onDoubt: (isDoubted) => useIsLineDoubted.setState(isDoubted),
    isUrgent: () => [...subscriptions].some(({ isUrgent }) => isUrgent?.()),
  });
}

function disconnect(): void {
  clearTimeout(retryTimer);
  link?.close();
  link = undefined;
  for (const id of awaitedAnswers.keys()) settle(id, UNANSWERED);
}

function resyncAll(): void {
  for (const { topic } of subscriptions) resync(topic);
}

function deliver(message: ServerMessage): void {
  if (message.type === 'accepted') settle(message.id, null);
  else if (message.type === 'refused' && message.id) settle(message.id, message);
  else for (const { onMessage } of subscriptionsTo(message)) onMessage(message);
  // An open line is not enough: the app is back online once it has caught up, or learnt that it is shut out.
  const isShutOut = message.type === 'refused' && message.code === 'notFound';
  if (message.type !== 'state' && message.type !== 'watching' && !isShutOut) return;
  failures = 0;
  setReachable('socket', true);
}

function retry(closeCode?: number): void {
  disconnect();
  if (closeCode === CLOSE_CODES.signedOut) return endSession();
  retryTimer = setTimeout(connect, retryDelayMs(failures++));
  if (closeCode !== CLOSE_CODES.accessChanged) setReachable('socket', false);
}

useConnection.subscribe(({ network }, before) => {
  if (network === before.network) return;
  if (network) return connect();
  disconnect();
  setReachable('socket', subscriptions.size === 0);
});

useSession.subscribe(({ token }, before) => {
  if (token === before.token) return;
  disconnect();
  connect();
});

AppState.addEventListener('change', (status) => {
  if (status !== 'active') return;
  link?.probe(WAKING_PATIENCE_MS);
  resyncAll();
  connect();
});
