import fc from 'fast-check';
import { getLyricsTexts } from '@/core/lyricsEntry';
import type { Stores } from '@/stores/createStores';
import { selectEntry } from '@/stores/lyricsStore';
import { selectTrack } from '@/stores/playbackStore';
import type { ResponseGate } from '@dev/responseGate';
import { buildResult, buildSession } from './builders';
import { advanceTime, startTestApp, type TestApp } from './startTestApp';

// Each song's only lyric line is its title, so the text identifies the track.
const TITLES = ['Alpha', 'Bravo', 'Delta'];
const RESULTS = TITLES.map((title) =>
  buildResult({ id: title, title, lines: [{ timeMs: 0, text: title }] }),
);

const eventArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('track' as const), title: fc.constantFrom(...TITLES) }),
  fc.record({ kind: fc.constant('language' as const), tag: fc.constantFrom('es', 'de', 'en') }),
  fc.record({
    kind: fc.constant('network' as const),
    network: fc.constantFrom('wifi', 'other', 'none'),
  }),
  fc.record({
    kind: fc.constant('failures' as const),
    providerFailure: fc.constantFrom(null, null, 'timeout', 'not-found', 'server-error'),
    isTranslatorFailing: fc.boolean(),
  }),
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('response' as const), index: fc.nat() }) },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constant('wait' as const), ms: fc.constantFrom(100, 600) }),
  },
);

type AppEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Puts the calls of all `gates` in one queue, so that a test can settle them in any order. */
function queueCalls(gates: ResponseGate[]) {
  const pendingCalls: (() => void)[] = [];
  for (const gate of gates) {
    gate.waitUntilOpen = () => new Promise((resolve) => pendingCalls.push(resolve));
  }
  return pendingCalls;
}

async function applyEvent(event: AppEvent, { app, fakes }: TestApp, pendingCalls: (() => void)[]) {
  switch (event.kind) {
    case 'track':
      fakes.mediaSessions.putSession(buildSession({ title: event.title }));
      break;
    case 'language':
      app.controllers.settings.saveSettings({ targetLang: event.tag });
      break;
    case 'network':
      fakes.device.setNetwork(event.network);
      break;
    case 'failures':
      fakes.lyricsProvider.failure = event.providerFailure;
      fakes.translator.isDownloadFailing = event.isTranslatorFailing;
      fakes.translator.isTranslationFailing = event.isTranslatorFailing;
      break;
    case 'response':
      pendingCalls.splice(event.index % pendingCalls.length, 1)[0]?.();
      break;
  }
  await advanceTime(event.kind === 'wait' ? event.ms : 0);
}

function readDisplayedState(stores: Stores) {
  const entry = selectEntry(stores.lyrics.getState());
  const { translation } = stores.translation.getState();
  return {
    title: selectTrack(stores.playback.getState())?.title,
    targetLang: stores.settings.getState().targetLang,
    lyrics: entry && getLyricsTexts(entry).join(),
    translation: translation.status === 'ready' ? translation.lines.join() : null,
  };
}

async function recordDisplayedStates(events: AppEvent[]) {
  const testApp = await startTestApp({
    settings: { targetLang: 'es', isTranslationEnabled: true },
    results: RESULTS,
    sessions: [buildSession({ title: 'Alpha' })],
  });
  const { stores, controllers } = testApp.app;
  const { lyricsProvider, translator } = testApp.fakes;
  const pendingCalls = queueCalls([
    lyricsProvider.gate,
    translator.downloadGate,
    translator.translationGate,
  ]);

  // React renders a store change in a microtask, so that is when the state must be consistent.
  const states: ReturnType<typeof readDisplayedState>[] = [];
  for (const store of [stores.playback, stores.lyrics, stores.settings, stores.translation]) {
    store.subscribe(() => {
      void Promise.resolve().then(() => states.push(readDisplayedState(stores)));
    });
  }

  controllers.overlay.showOverlay();
  await advanceTime(600);
  for (const event of events) await applyEvent(event, testApp, pendingCalls);
  return states;
}

it("never shows another track's lyrics or another track's or language's translation", async () => {
  let translatedStateCount = 0;
  const eventsArbitrary = fc.array(eventArbitrary, { minLength: 15, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(eventsArbitrary, async (events) => {
      for (const state of await recordDisplayedStates(events)) {
        expect([null, state.title]).toContain(state.lyrics);
        expect([null, `[${state.targetLang}] ${state.title}`]).toContain(state.translation);
        if (state.translation !== null) translatedStateCount += 1;
      }
    }),
    { seed: 7, numRuns: 100 },
  );

  expect(translatedStateCount).toBeGreaterThan(0);
});
