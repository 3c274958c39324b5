/** All far above real use: a frantic bidder sends five messages a second, of 150 bytes. Counted in each process. */
export const SOCKET_LIMITS = {
  messageBytes: 4096,
  /** For each user, across their sockets. */
  messagesPerSecond: 50,
  messageBurst: 200,
  socketsPerUser: 20,
  leaguesPerSocket: 20,
  spectatorsPerRoom: 100,
  /** What a socket may leave unread, beyond what the network holds, before it is cut off. */
  unreadBytes: 512 * 1024,
  quietSecondsBeforePing: 15,
  quietSecondsBeforeCutOff: 30,
};
