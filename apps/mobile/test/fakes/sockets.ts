import type { OpenSocket, Socket, SocketListener } from '../../src/services';

export class FakeSocket implements Socket {
  isClosed = false;

  constructor(
    readonly url: string,
    readonly protocols: string[],
    private readonly listener: SocketListener,
  ) {}

  emitMessage(message: object): void {
    this.listener.onMessage(JSON.stringify(message));
  }

  /** A test calls it to close the connection from the side of the server. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.listener.onClose();
  }
}

/** Returns an `openSocket` that appends each socket to `sockets`. */
export function createSocketOpener(sockets: FakeSocket[]): OpenSocket {
  return (url, protocols, listener) => {
    const socket = new FakeSocket(url, protocols, listener);
    sockets.push(socket);
    return socket;
  };
}
