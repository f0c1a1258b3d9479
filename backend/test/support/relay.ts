import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export interface Relay {
  /** The given address, by way of the relay. */
  url: string;
  /** Open connections stay open and pass nothing more, as in a failover. So do new ones, until `recover`. */
  fallSilent: () => void;
  recover: () => void;
  close: () => void;
}

export async function startRelay(target: string): Promise<Relay> {
  const url = new URL(target);
  const [host, port] = [url.hostname, Number(url.port || 5432)];
  const sockets = new Set<Socket>();
  let silent = false;
  const held = (socket: Socket): Socket => {
    sockets.add(socket);
    return socket.on('error', () => undefined);
  };
  const relay = createServer({ allowHalfOpen: true }, (client) => {
    held(client);
    if (!silent) client.pipe(held(connect(port, host))).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    fallSilent: () => {
      silent = true;
      for (const socket of sockets) socket.unpipe();
    },
    recover: () => void (silent = false),
    close: () => {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  };
}
