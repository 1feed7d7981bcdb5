import { advanceTime, startTestApp, type TestApp } from '@test/startTestApp';

const WIFI_ONLY_ON_MOBILE_DATA = {
  settings: { isWifiRequiredForDownload: true },
  network: 'other',
} as const;

function getModelStatus({ app }: TestApp, language = 'ja') {
  return app.stores.translation.getState().modelStatuses[language];
}

async function downloadModel({ app }: TestApp) {
  app.controllers.translation.downloadModel('ja');
  await advanceTime();
}

describe('model statuses', () => {
  it('does not list the models at startup', async () => {
    const listDownloadedModels = jest.fn();
    await startTestApp({
      settings: { isTranslationEnabled: true },
      prepare: ({ translator }) => {
        translator.listDownloadedModels = listDownloadedModels;
      },
    });
    expect(listDownloadedModels).not.toHaveBeenCalled();
  });

  it.each([
    ['ja', 'downloaded'],
    ['de', 'not-downloaded'],
  ])('reports %s as %s when ML Kit lists only ja', async (language, expectedStatus) => {
    const testApp = await startTestApp();
    testApp.fakes.translator.downloadedModels = new Set(['ja']);
    testApp.app.controllers.translation.loadModelStatuses();
    await advanceTime();
    expect(getModelStatus(testApp, language)).toBe(expectedStatus);
  });
});

describe('downloading', () => {
  it('shares one download between two requests', async () => {
    const testApp = await startTestApp();
    testApp.fakes.translator.downloadGate.hold();
    await downloadModel(testApp);
    await downloadModel(testApp);
    expect(testApp.fakes.translator.downloads).toHaveLength(1);
  });

  it('fails after 120 s without a result', async () => {
    const testApp = await startTestApp();
    testApp.fakes.translator.downloadGate.hold();
    await downloadModel(testApp);
    await advanceTime(119_999);
    expect(getModelStatus(testApp)).toBe('downloading');
    await advanceTime(1);
    expect(getModelStatus(testApp)).toBe('failed');
  });

  it('keeps a retry running when the timed-out attempt fails', async () => {
    const testApp = await startTestApp();
    const { translator } = testApp.fakes;
    translator.downloadGate.hold();
    await downloadModel(testApp);
    await advanceTime(120_000);
    await downloadModel(testApp);

    translator.isDownloadFailing = true;
    translator.downloadGate.releaseAt(0);
    await advanceTime();
    expect(getModelStatus(testApp)).toBe('downloading');
  });

  it.each([false, true])('leaves no timer when isDownloadFailing is %s', async (isFailing) => {
    const testApp = await startTestApp();
    const initialTimerCount = jest.getTimerCount();
    testApp.fakes.translator.isDownloadFailing = isFailing;
    await downloadModel(testApp);
    expect(jest.getTimerCount()).toBe(initialTimerCount);
  });
});

describe('network conditions', () => {
  it('fails at once offline', async () => {
    const testApp = await startTestApp({ network: 'none' });
    await downloadModel(testApp);
    expect(getModelStatus(testApp)).toBe('failed');
  });

  it('downloads on reconnection', async () => {
    const testApp = await startTestApp({ network: 'none' });
    await downloadModel(testApp);
    testApp.fakes.device.setNetwork('other');
    await advanceTime();
    expect(getModelStatus(testApp)).toBe('downloaded');
  });

  it('waits for Wi-Fi without a timeout', async () => {
    const testApp = await startTestApp(WIFI_ONLY_ON_MOBILE_DATA);
    await downloadModel(testApp);
    await advanceTime(600_000);
    expect(getModelStatus(testApp)).toBe('waiting-for-wifi');
  });

  it('downloads with the Wi-Fi condition when Wi-Fi connects', async () => {
    const testApp = await startTestApp(WIFI_ONLY_ON_MOBILE_DATA);
    await downloadModel(testApp);
    testApp.fakes.device.setNetwork('wifi');
    await advanceTime();
    expect(testApp.fakes.translator.downloads).toEqual([{ language: 'ja', isWifiRequired: true }]);
  });

  it('downloads over mobile data when Wi-Fi only is switched off', async () => {
    const testApp = await startTestApp(WIFI_ONLY_ON_MOBILE_DATA);
    await downloadModel(testApp);
    testApp.app.controllers.settings.saveSettings({ isWifiRequiredForDownload: false });
    await advanceTime();
    expect(getModelStatus(testApp)).toBe('downloaded');
  });

  it('waits again when Wi-Fi is lost during a download', async () => {
    const testApp = await startTestApp({ settings: { isWifiRequiredForDownload: true } });
    testApp.fakes.translator.downloadGate.hold();
    await downloadModel(testApp);
    testApp.fakes.device.setNetwork('other');
    await advanceTime();
    expect(getModelStatus(testApp)).toBe('waiting-for-wifi');
  });

  it('reports a started download as running after Wi-Fi only is switched on', async () => {
    const testApp = await startTestApp({ network: 'other' });
    testApp.fakes.translator.downloadGate.hold();
    await downloadModel(testApp);
    testApp.app.controllers.settings.saveSettings({ isWifiRequiredForDownload: true });
    expect(getModelStatus(testApp)).toBe('downloading');
  });
});
