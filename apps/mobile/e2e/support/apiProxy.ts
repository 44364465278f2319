import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { apiUrl } from './servers';

/** A TCP proxy between one phone and the API, so that a test can cut that phone's connections. */
export class ApiProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private isReachable = true;

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.sockets.forEach((socket) => socket.destroy());
  }

  async stop(): Promise<void> {
    this.setReachable(false);
    await once(this.server.close(), 'close');
  }

  private forwardConnection(socket: Socket): void {
    if (!this.isReachable) {
      socket.destroy();
      return;
    }
    this.sockets.add(socket);
    const upstream = connect(Number(apiUrl.port), apiUrl.hostname);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
