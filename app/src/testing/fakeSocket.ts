import { act } from '@testing-library/react-native';

/** Stands in for WebSocket. The test plays the server's end. */
export class FakeSocket {
  static opened = [];
  static get latest() {
    return FakeSocket.opened.at(-1);
  }

  static install() {
    FakeSocket.opened = [];
    globalThis.WebSocket = FakeSocket;
  }

  sent = [];
  isClosed = false;

  constructor(url, _protocols, options) {
    this.url = url;
    this.headers = options?.headers;
    FakeSocket.opened.push(this);
  }

  /** Off, the test answers each ping itself, or plays a dead line. */
  answersPings = false;

  send = (text) => {
    this.sent.push(JSON.parse(text));
    if (this.answersPings && this.sent.at(-1).type === 'ping') setTimeout(this.pong, 0);
  };
  close = () => void (this.isClosed = true);

  sentOf = (type) => this.sent.filter((message) => message.type === type);
  accept = () => act(() => void this.onopen?.());
  deliver = (message) => act(() => void this.onmessage?.({ data: JSON.stringify(message) }));
  drop = (code = 1006) => act(() => void this.onclose?.({ code }));
  pong = (serverTime = Date.now()) =>
    this.deliver({ type: 'pong', id: this.sentOf('ping').at(-1).id, serverTime });
}
