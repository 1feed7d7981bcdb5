import { advanceTime, restartTestApp, startTestApp } from '@test/startTestApp';

it.each([
  ['ja-JP', 'ja'],
  ['zu-ZA', 'en'],
])('defaults the target language of a %s phone to %s', async (deviceLanguage, expected) => {
  const { app } = await startTestApp({ config: { deviceLanguage } });
  expect(app.stores.settings.getState().targetLang).toBe(expected);
});

it('reports a failed write', async () => {
  const { app, fakes } = await startTestApp();
  fakes.preferencesStorage.isWriteFailing = true;
  app.controllers.settings.saveSettings({ fontSize: 28 });
  await advanceTime();
  expect(app.stores.toast.getState().toast.text).toBe(
    "Couldn't save this setting. It applies until Cueline restarts.",
  );
});

it('keeps the stored settings through a run in which they could not be read', async () => {
  const prepare = (fakes) => {
    fakes.preferencesStorage.isReadFailing = true;
  };
  const { app, fakes } = await startTestApp({ settings: { fontSize: 28 }, prepare });
  fakes.preferencesStorage.isReadFailing = false;
  app.controllers.settings.saveSettings({ theme: 'dark' });
  await advanceTime();
  const restarted = await restartTestApp(fakes);
  expect(restarted.app.stores.settings.getState()).toMatchObject({ fontSize: 28, theme: 'dark' });
});
