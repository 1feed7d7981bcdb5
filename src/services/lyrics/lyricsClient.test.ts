import { createFakeLyricsProvider } from '@dev/fakeLyricsProvider';
import { buildResult } from '@test/builders';
import { createLyricsClient } from './lyricsClient';

const BASE_URL = 'https://lyrics.example.org';
const QUERY = { title: 'Song', artist: 'Band', durationMs: 201_000 };
const NOW = 1_700_000_000_000;

function createClient(...nextFailures) {
  const provider = createFakeLyricsProvider([buildResult()]);
  provider.nextFailures = nextFailures;
  return { provider, client: createLyricsClient(() => provider) };
}

async function createRateLimitedClient() {
  const { client, provider } = createClient('rate-limited');
  await client.search(BASE_URL, QUERY);
  return { client, provider };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

it('retries after a timeout', async () => {
  const { client } = createClient('timeout');
  expect(await client.get(BASE_URL, 'r1')).toEqual({ status: 'succeeded', value: buildResult() });
});

it('stops after the second timeout', async () => {
  const { client } = createClient('timeout', 'timeout');
  expect(await client.search(BASE_URL, QUERY)).toEqual({ status: 'unreachable', cause: 'timeout' });
});

it.each([
  ['not-found', { status: 'not-found' }],
  ['rate-limited', { status: 'rate-limited', retryAt: NOW + 60_000 }],
  ['server-error', { status: 'unreachable', cause: 'request-failed' }],
  ['invalid-body', { status: 'unreachable', cause: 'invalid-response' }],
])('reports %s without a retry', async (failure, response) => {
  expect(await createClient(failure).client.search(BASE_URL, QUERY)).toEqual(response);
});

it('sends no request during the backoff', async () => {
  const { client, provider } = await createRateLimitedClient();
  jest.setSystemTime(NOW + 59_999);
  expect(await client.get(BASE_URL, 'r1')).toEqual({
    status: 'rate-limited',
    retryAt: NOW + 60_000,
  });
  expect(provider.requests).toHaveLength(1);
});

it('sends requests again at the deadline', async () => {
  const { client } = await createRateLimitedClient();
  jest.setSystemTime(NOW + 60_000);
  expect((await client.search(BASE_URL, QUERY)).status).toBe('succeeded');
});

it('applies the backoff to one base URL only', async () => {
  const { client } = await createRateLimitedClient();
  expect((await client.search('https://other.example.org', QUERY)).status).toBe('succeeded');
});

it('limits the backoff to 60 s after the clock is set back', async () => {
  const { client } = await createRateLimitedClient();
  jest.setSystemTime(NOW - 3_600_000);
  expect((await client.search(BASE_URL, QUERY)).retryAt).toBe(NOW - 3_540_000);
});

it('does not retry a timeout once another request has started the backoff', async () => {
  const { client, provider } = createClient('rate-limited', 'timeout');
  await Promise.all([client.search(BASE_URL, QUERY), client.search(BASE_URL, QUERY)]);
  expect(provider.requests).toHaveLength(2);
});
