import { BEARER_PROTOCOL } from '@fcl/core/protocol/socket';

export const openSocket = (url: string, token: string): WebSocket =>
  new WebSocket(url, [BEARER_PROTOCOL, token]);
