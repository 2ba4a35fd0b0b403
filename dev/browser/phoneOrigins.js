// expo-sqlite opens an origin's storage in only one tab at a time. Every *.localhost name is a
// separate origin on loopback, so each further tab runs as phone2.localhost, phone3.localhost, ...

const HOSTNAME_PATTERN = /^phone(\d+)\.localhost$/;
const LOCK_NAME = 'trailkin.dev.origin';

export function getPhoneIndex(hostname) {
  return Number(HOSTNAME_PATTERN.exec(hostname)?.[1] ?? 1);
}

function getNextPhoneUrl(currentUrl) {
  const url = new URL(currentUrl);
  url.hostname = `phone${getPhoneIndex(url.hostname) + 1}.localhost`;
  return url.href;
}

/** Locks this origin until the tab closes, or redirects if another tab holds the lock. */
export function claimOrigin({ navigator, location }) {
  navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
    if (lock) return new Promise(() => {});
    return location.replace(getNextPhoneUrl(location.href));
  });
}
