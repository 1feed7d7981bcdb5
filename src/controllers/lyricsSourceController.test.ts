import { buildSession } from '@test/builders';
import { startTestApp } from '@test/startTestApp';

describe('saveAddress', () => {
  it.each([
    [' Songs.Example.org/ ', 'https://songs.example.org'],
    ['', ''],
  ])('saves %j as %j', async (address, baseUrl) => {
    const { app } = await startTestApp();
    app.controllers.lyricsSource.saveAddress(address);
    expect(app.stores.settings.getState().lyricsBaseUrl).toBe(baseUrl);
  });

  it('names the cause for an http:// address and keeps the saved one', async () => {
    const { app } = await startTestApp();
    const outcome = app.controllers.lyricsSource.saveAddress('http://songs.example.org');
    expect(outcome).toEqual({
      status: 'failed',
      message: expect.stringContaining('not encrypted'),
    });
    expect(app.stores.settings.getState().lyricsBaseUrl).toBe('https://lyrics.example.org');
  });
});

describe('testConnection', () => {
  it('succeeds on an empty array', async () => {
    const { app } = await startTestApp({ results: [] });
    expect(await app.controllers.lyricsSource.testConnection()).toEqual({ status: 'succeeded' });
  });

  it('sends a fixed search instead of the current track', async () => {
    const { app, fakes } = await startTestApp({ sessions: [buildSession()] });
    await app.controllers.lyricsSource.testConnection();
    expect(fakes.lyricsProvider.requests.map(({ title }) => title)).toEqual(['Amazing Grace']);
  });

  it.each([
    ['timeout', 'took too long'],
    ['not-found', 'no lyrics search at this address'],
    ['rate-limited', 'busy'],
    ['server-error', "Couldn't reach"],
    ['invalid-body', "isn't a lyrics service"],
  ])('names the cause %s', async (failure, text) => {
    const { app, fakes } = await startTestApp();
    fakes.lyricsProvider.failure = failure;
    expect((await app.controllers.lyricsSource.testConnection()).message).toContain(text);
  });

  it.each([
    [{ network: 'none' }, "You're offline"],
    [{ settings: { lyricsBaseUrl: '' } }, 'Enter an address'],
  ])('says why it cannot send a request with %j', async (options, text) => {
    const { app } = await startTestApp(options);
    expect((await app.controllers.lyricsSource.testConnection()).message).toContain(text);
  });
});
