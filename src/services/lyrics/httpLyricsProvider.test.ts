import axios, { AxiosError } from 'axios';
import { handleApiRequest, startLyricsServer } from '@dev/lyricsServer';
import { createSongResult } from '@dev/songs/song';
import { songs } from '@dev/songs/songs';
import { findLyrics } from './findLyrics';
import { createHttpLyricsProvider } from './httpLyricsProvider';
import { createLyricsClient } from './lyricsClient';

const defaultAdapter = axios.defaults.adapter;
const { title, artist, durationMs } = songs.japanese;
const QUERY = { title, artist, durationMs };
let server;

function searchLyrics() {
  return createHttpLyricsProvider(server.baseUrl).search(title, artist, durationMs);
}

/** Returns the URL at which the server receives the request of `sendRequest`. */
async function captureUrl(sendRequest, basePath = '') {
  let url;
  server.nextHandlers.push((request, response) => {
    url = new URL(request.url, server.baseUrl);
    handleApiRequest(request, response);
  });
  await Promise.allSettled([sendRequest(createHttpLyricsProvider(server.baseUrl + basePath))]);
  return url;
}

function exceedTimeout() {
  jest.advanceTimersByTime(8000);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  server = await startLyricsServer(0);
});

afterEach(async () => {
  axios.defaults.adapter = defaultAdapter;
  await server.close();
  jest.useRealTimers();
});

it('returns the results of a search', async () => {
  expect(await searchLyrics()).toEqual([createSongResult(songs.japanese)]);
});

it('gets a record by its id', async () => {
  const result = await createHttpLyricsProvider(server.baseUrl).get(songs.plain.id);
  expect(result).toEqual(createSongResult(songs.plain));
});

it('encodes the parameters of a search', async () => {
  const url = await captureUrl((provider) => provider.search('R&B #1 + 雨?', 'A=B/C', 201_000));
  expect(Object.fromEntries(url.searchParams)).toEqual({
    title: 'R&B #1 + 雨?',
    artist: 'A=B/C',
    durationMs: '201000',
  });
});

it('omits an unknown duration', async () => {
  const url = await captureUrl((provider) => provider.search('Song', 'Band', null));
  expect(url.search).toBe('?title=Song&artist=Band');
});

it('appends the encoded id to the path of the base URL', async () => {
  const url = await captureUrl((provider) => provider.get('a/b?c'), '/api/v1');
  expect(url.pathname).toBe('/api/v1/lyrics/a%2Fb%3Fc');
});

it.each([
  [404, '', 'provider-not-found'],
  [429, '', 'provider-rate-limited'],
  [401, '', 'provider-unreachable'],
  [503, '[]', 'provider-unreachable'],
  [200, '<html></html>', 'provider-invalid-response'],
  [200, '[{"id":', 'provider-invalid-response'],
  [204, '', 'provider-invalid-response'],
])('rejects status %i with the body %j as %s', async (status, body, code) => {
  server.nextHandlers.push((_, response) => response.writeHead(status).end(body));
  await expect(searchLyrics()).rejects.toMatchObject({ code });
});

it('waits for a response that takes just under 8 s', async () => {
  server.nextHandlers.push((request, response) => {
    jest.advanceTimersByTime(7999);
    handleApiRequest(request, response);
  });
  expect(await searchLyrics()).toHaveLength(1);
});

it('reports the ETIMEDOUT of a silent server as a timeout', async () => {
  server.nextHandlers.push(exceedTimeout);
  await expect(searchLyrics()).rejects.toMatchObject({ code: 'provider-timeout' });
});

it("reports the ECONNABORTED of axios's XMLHttpRequest adapter as a timeout", async () => {
  axios.defaults.adapter = () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED'));
  await expect(searchLyrics()).rejects.toMatchObject({ code: 'provider-timeout' });
});

it.each([
  [7900, 'provider-timeout'],
  [100, 'provider-unreachable'],
])('reports an ERR_NETWORK after %i ms as %s', async (elapsedMs, code) => {
  server.nextHandlers.push((request) => {
    jest.advanceTimersByTime(elapsedMs);
    request.socket.destroy();
  });
  await expect(searchLyrics()).rejects.toMatchObject({ code });
});

it('finds lyrics through the client after one timeout', async () => {
  server.nextHandlers.push(exceedTimeout);
  const client = createLyricsClient(createHttpLyricsProvider);
  expect((await findLyrics(client, server.baseUrl, QUERY, () => false)).value.id).toBe(
    songs.japanese.id,
  );
});
