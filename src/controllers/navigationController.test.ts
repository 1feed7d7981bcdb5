import { startWithOverlay } from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

const START_FAILURE_TEXT = 'Open Cueline from your home screen to continue.';

const getToastText = ({ app }) => app.stores.toast.getState().toast?.text ?? null;

async function openPremiumFromOverlay(prepare) {
  const testApp = await startWithOverlay({}, { isActivityVisible: false, prepare });
  testApp.app.controllers.navigation.openScreen({ name: 'Premium' });
  await advanceTime();
  return testApp;
}

it('starts the Activity when it is not visible', async () => {
  const { fakes } = await openPremiumFromOverlay();
  expect(fakes.device.openActivityCount).toBe(1);
});

it('reports no failure after the Activity has started', async () => {
  const testApp = await openPremiumFromOverlay();
  await advanceTime(4000);
  expect(getToastText(testApp)).toBeNull();
});

it('reports an Activity start that Android refuses', async () => {
  const testApp = await openPremiumFromOverlay((fakes) => {
    fakes.device.canOpenActivity = false;
  });
  expect(getToastText(testApp)).toBe(START_FAILURE_TEXT);
});

it('reports an Activity start that Android ignores, after 4 s', async () => {
  const testApp = await openPremiumFromOverlay((fakes) => {
    fakes.device.openActivity = () => Promise.resolve();
  });
  await advanceTime(4000);
  expect(getToastText(testApp)).toBe(START_FAILURE_TEXT);
});
