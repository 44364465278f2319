export interface SocketListener {
  onMessage(text: string): void;
  /** Also called if the connection cannot be established. */
  onClose(): void;
}

export interface Socket {
  close(): void;
}

/** Opens a WebSocket that receives text messages. */
export type OpenSocket = (url: string, protocols: string[], listener: SocketListener) => Socket;
