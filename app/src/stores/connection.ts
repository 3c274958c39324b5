import { create } from 'zustand';

/** The app is online while none of these has reported a failure. */
type Link = 'network' | 'api' | 'socket';

export const useConnection = create<Record<Link, boolean>>(() => ({
  network: true,
  api: true,
  socket: true,
}));

export const isOnline = ({ network, api, socket }: Record<Link, boolean>) => network && api && socket;
export const useIsOnline = () => useConnection(isOnline);

export function setReachable(link: Link, isReachable: boolean): void {
  if (useConnection.getState()[link] !== isReachable) useConnection.setState({ [link]: isReachable });
}

/** The socket is open but has stopped answering. It may yet, so only a draft room, where seconds count, says so. */
export const useIsLineDoubted = create(() => false);
