import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import pLimit from 'p-limit';

import { SECOND_MS } from '../../functions/contract/time.js';

/** The delays before each retransmission on Linux, which gives up connecting after the last. */
const RETRANSMISSION_DELAYS_S = [1, 2, 4, 8, 16, 32, 64];

/**
 * Puts a loopback TCP proxy in front of each of `emulators.ports`, as one phone's network link.
 *
 * In the state 'dropping' no data passes, as with no signal. A connection with unsent data stays
 * stalled until a retransmission finds the link 'forwarding' again. In the state 'resetting' every
 * connection fails at once, as in airplane mode.
 */
export async function startNetworkProxy(emulators, { roundTripMs = 0 } = {}) {
  const sockets = new Set();
  const servers = [];
  const ports = {};
  const requestLines = [];
  let linkState = 'forwarding';

  /** Resolves to whether a retransmission got through. */
  async function waitForLink() {
    for (const delayS of RETRANSMISSION_DELAYS_S) {
      if (linkState !== 'dropping') return true;
      await delay(delayS * SECOND_MS, null, { ref: false });
    }
    return false;
  }

  function forwardData(source, target) {
    const runExclusive = pLimit(1);
    async function sendOverLink(deliver) {
      await delay(roundTripMs / 2);
      await runExclusive(async () =>
        (await waitForLink()) ? deliver() : closeSockets([source, target]),
      );
    }
    sockets.add(source);
    source.on('data', (chunk) => sendOverLink(() => target.write(chunk)));
    source.on('close', () => sendOverLink(() => target.end()));
    source.on('error', () => source.destroy());
  }

  function acceptConnection(client, port) {
    const upstream = connect({ host: emulators.host, port, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
    client.on('data', (chunk) => requestLines.push(...(/^POST \S+/.exec(chunk) ?? [])));
    // A request that the client abandons during an outage never reaches the server.
    client.on('close', () => linkState === 'dropping' && upstream.destroy());
    if (linkState === 'resetting') closeSockets([client, upstream]);
  }

  function setLinkState(newLinkState) {
    linkState = newLinkState;
    if (linkState === 'resetting') closeSockets(sockets);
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

function closeSockets(sockets) {
  sockets.forEach((socket) => socket.destroy());
}
