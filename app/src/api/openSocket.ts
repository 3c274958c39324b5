/** React Native's WebSocket takes a third argument that the browser's types leave out. */
type NativeWebSocket = new (url: string, protocols: null, options: { headers: object }) => WebSocket;

export const openSocket = (url: string, token: string): WebSocket =>
  new (WebSocket as unknown as NativeWebSocket)(url, null, { headers: { Authorization: `Bearer ${token}` } });
