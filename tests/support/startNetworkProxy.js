import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Forwards a loopback port to each emulator, so that one device's connection can really be cut.
 * Returns an `address` like the one given, with the forwarded ports.
 */
export async function startNetworkProxy({ host, ports, projectId }) {
  const sockets = new Set();
  const servers = [];
  const proxyPorts = {};
  let isConnected = true;

  function pipeSocket(source, target) {
    sockets.add(source);
    source.on('error', () => target.destroy());
    source.on('close', () => sockets.delete(source));
    source.pipe(target);
  }

  for (const [name, port] of Object.entries(ports)) {
    const server = createServer((client) => {
      if (!isConnected) return client.destroy();
      const upstream = connect(port, host);
      pipeSocket(client, upstream);
      pipeSocket(upstream, client);
    });
    await once(server.listen(0, host), 'listening');
    servers.push(server);
    proxyPorts[name] = server.address().port;
  }

  function setConnected(value) {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  function stop() {
    setConnected(false);
    servers.forEach((server) => server.close());
  }

  return { address: { host, projectId, ports: proxyPorts }, setConnected, stop };
}
