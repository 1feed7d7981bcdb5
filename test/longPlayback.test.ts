import { buildResult } from './builders';
import { getActiveText, startWithOverlay, updateSession } from './playbackHelpers';
import { advanceTime } from './startTestApp';

const TRACK_DURATION_MS = 200_000;
const TRACK_COUNT = (8 * 3_600_000) / TRACK_DURATION_MS;

/** Returns a function that counts the store subscriptions made, and not removed, after this call. */
function trackStoreSubscriptions(stores) {
  let subscriptionCount = 0;
  for (const store of Object.values(stores)) {
    const { subscribe } = store;
    store.subscribe = (listener) => {
      const unsubscribe = subscribe(listener);
      subscriptionCount += 1;
      return () => {
        subscriptionCount -= 1;
        unsubscribe();
      };
    };
  }
  return () => subscriptionCount;
}

it('leaves the timer and listener counts unchanged after eight hours of playback', async () => {
  const results = Array.from({ length: TRACK_COUNT }, (_, index) =>
    buildResult({ id: `r${index}`, title: `Track ${index}`, durationMs: TRACK_DURATION_MS }),
  );
  const settings = { autoShow: true, isTranslationEnabled: true, targetLang: 'es' };
  const session = { title: 'Track 0', durationMs: TRACK_DURATION_MS };
  const testApp = await startWithOverlay(session, { results, settings });
  const { mediaSessions, device, permissions, overlayWindow, billing } = testApp.fakes;
  const countSubscriptions = trackStoreSubscriptions(testApp.app.stores);
  const takeMeasurements = () => ({
    activeText: getActiveText(testApp),
    timerCount: jest.getTimerCount(),
    subscriptionCount: countSubscriptions(),
    listenerCounts: [mediaSessions, device, permissions, overlayWindow, billing].map(
      ({ emitter }) => emitter.countListeners(),
    ),
  });
  await advanceTime(15_000);
  const initialMeasurements = takeMeasurements();

  for (let index = 1; index <= TRACK_COUNT; index += 1) {
    await advanceTime(TRACK_DURATION_MS - 15_000);
    await updateSession(testApp, { title: `Track ${index % TRACK_COUNT}`, positionMs: 0 });
    await advanceTime(15_000);
  }

  expect(initialMeasurements).toMatchObject({ activeText: 'First line', timerCount: 2 });
  expect(takeMeasurements()).toEqual(initialMeasurements);
});
