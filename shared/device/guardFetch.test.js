import { guardFetch } from './guardFetch.js';

const LOOKUP_URL = 'https://identitytoolkit.googleapis.com/v1/accounts:lookup';
const TOKEN_URL = 'https://securetoken.googleapis.com/v1/token';
const COMMIT_URL = 'https://firestore.googleapis.com/v1/documents:commit';

function fetchWithStatus(url, status) {
  globalThis.fetch = async () => ({ status });
  guardFetch({ timeoutMs: 30_000 });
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
