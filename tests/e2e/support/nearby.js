// Each page has its own nearby medium. A proxy adapter in each medium takes the other phone's
// member id and location, and relays its messages through the test process.

async function installProxy({ location, nearbyMedium }, identity) {
  const proxy = { point: null };
  proxy.adapter = nearbyMedium.createAdapter({ getPoint: () => proxy.point });
  proxy.adapter.subscribe(({ message }) => globalThis.relayNearbyMessage(message));
  location.subscribeToFixes(() => globalThis.relayNearbyPoint());
  globalThis.nearbyProxy = proxy;
  await proxy.adapter.start(identity);
}

async function relayPoint(sender, receiver) {
  const fix = await sender.evaluate(({ location }) => location.getLastKnownFix());
  await receiver.page.evaluate((point) => {
    globalThis.nearbyProxy.point = point;
  }, fix);
}

async function connectOneWay(sender, receiver, tripId) {
  await sender.page.exposeFunction('relayNearbyPoint', () => relayPoint(sender, receiver));
  await sender.page.exposeFunction('relayNearbyMessage', (sentMessage) =>
    receiver.page.evaluate((message) => globalThis.nearbyProxy.adapter.send(message), sentMessage),
  );
  await sender.evaluate(installProxy, { tripId, memberId: receiver.memberId });
}

/** Links two phones through the nearby fake until one restarts. Its range of 100 m applies. */
export async function linkNearby([first, second], tripId) {
  await connectOneWay(first, second, tripId);
  await connectOneWay(second, first, tripId);
  await relayPoint(first, second);
  await relayPoint(second, first);
}
