import { guardFetch } from './guardFetch.js';

const LOOKUP_URL = 'https://identitytoolkit.googleapis.com/v1/accounts:lookup';
const TOKEN_URL = 'https://securetoken.googleapis.com/v1/token';
const COMMIT_URL = 'https://firestore.googleapis.com/v1/documents:commit';
const TIMEOUTS = { shortTimeoutMs: 8000, longTimeoutMs: 30_000 };

function fetchWithStatus(url, status) {
  globalThis.fetch = async () => ({ status });
  guardFetch(TIMEOUTS);
  return fetch(url);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  { url: LOOKUP_URL, status: 503 },
  { url: TOKEN_URL, status: 429 },
])('reports status $status from $url as a network error', async ({ url, status }) => {
  await expect(fetchWithStatus(url, status)).rejects.toThrow(`status ${status}`);
});

test.each([
  { url: TOKEN_URL, status: 400 },
  { url: COMMIT_URL, status: 403 },
])('passes on a refusal with status $status from $url', async ({ url, status }) => {
  expect(await fetchWithStatus(url, status)).toEqual({ status });
});

test.each([
  { pendingCount: 3, ageMs: 8000, isAborted: true },
  { pendingCount: 3, ageMs: 7000, isAborted: false },
  { pendingCount: 2, ageMs: 8000, isAborted: false },
])(
  'a new request aborts $pendingCount pending ones of age $ageMs ms: $isAborted',
  ({ pendingCount, ageMs, isAborted }) => {
    const platformFetch = jest.fn(() => new Promise(() => {}));
    globalThis.fetch = platformFetch;
    guardFetch(TIMEOUTS);
    for (let index = 0; index < pendingCount; index += 1) fetch(COMMIT_URL);
    jest.advanceTimersByTime(ageMs);

    fetch(COMMIT_URL);

    expect(platformFetch.mock.calls[0][1].signal.aborted).toBe(isAborted);
  },
);
