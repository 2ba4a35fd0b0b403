import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Puts a loopback TCP proxy in front of each of `emulators.ports`, as one phone's network link.
 *
 * In the state 'dropping' the link discards all traffic, as with no signal. A connection that was
 * open then stays silent afterwards, as after a carrier has forgotten it. In the state 'resetting'
 * every connection fails at once, as in airplane mode.
 */
export async function startNetworkProxy(emulators, { roundTripMs = 0 } = {}) {
  const connections = new Set();
  const servers = [];
  const ports = {};
  const requestLines = [];
  let linkState = 'forwarding';

  function forwardData(connection, source, target) {
    function sendAfterDelay(send) {
      setTimeout(() => connection.isSilent || send(), roundTripMs / 2);
    }
    source.on('data', (chunk) => sendAfterDelay(() => target.write(chunk)));
    source.on('close', () => sendAfterDelay(() => target.end()));
    source.on('error', () => source.destroy());
  }

  function applyLinkState(connection) {
    if (linkState === 'dropping') connection.isSilent = true;
    if (linkState === 'resetting') {
      connection.sockets.forEach((socket) => socket.destroy());
      connections.delete(connection);
    }
  }

  function acceptConnection(client, port) {
    const upstream = connect({ host: emulators.host, port, noDelay: true });
    const connection = { sockets: [client, upstream], isSilent: false };
    connections.add(connection);
    forwardData(connection, client, upstream);
    forwardData(connection, upstream, client);
    client.on('data', (chunk) => requestLines.push(...(/^POST \S+/.exec(chunk) ?? [])));
    applyLinkState(connection);
  }

  function setLinkState(newLinkState) {
    linkState = newLinkState;
    connections.forEach(applyLinkState);
  }

  for (const [name, port] of Object.entries(emulators.ports)) {
    const server = createServer({ noDelay: true }, (client) => acceptConnection(client, port));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    servers.push(server);
    ports[name] = server.address().port;
  }

  return {
    emulators: { host: '127.0.0.1', ports },
    /** The method and path of each HTTP/1 POST request so far. */
    requestLines,
    setLinkState,
    stop() {
      setLinkState('resetting');
      servers.forEach((server) => server.close());
    },
  };
}
