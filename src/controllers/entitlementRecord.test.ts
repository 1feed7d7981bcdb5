import { FAKE_PURCHASE_TOKEN } from '@dev/fakeBilling';
import { advanceTime, restartTestApp, startTestApp, type TestApp } from '@test/startTestApp';

async function buyRoller(testApp: TestApp) {
  testApp.app.controllers.entitlement.buyRoller();
  await advanceTime();
  return testApp;
}

function isRollerUnlocked({ app }: TestApp) {
  return app.stores.entitlement.getState().rollerUnlocked;
}

describe('the purchase token', () => {
  it('goes to secure storage', async () => {
    const { fakes } = await buyRoller(await startTestApp());
    expect([...fakes.secureStorage.items.values()]).toEqual([FAKE_PURCHASE_TOKEN]);
  });

  it('never reaches key-value storage', async () => {
    const testApp = await startTestApp();
    const { preferencesStorage, cacheStorage } = testApp.fakes;
    const spies = [preferencesStorage, cacheStorage].map((storage) =>
      jest.spyOn(storage, 'setMany'),
    );
    await buyRoller(testApp);
    await restartTestApp(testApp.fakes);

    const writtenText = JSON.stringify(spies.map((spy) => spy.mock.calls));
    expect(writtenText).toContain('rollerUnlocked');
    expect(writtenText).not.toContain(FAKE_PURCHASE_TOKEN);
  });

  it('is restored from the store when it is unreadable', async () => {
    const { fakes } = await buyRoller(await startTestApp());
    fakes.secureStorage.items.clear();
    await restartTestApp(fakes);
    expect([...fakes.secureStorage.items.values()]).toEqual([FAKE_PURCHASE_TOKEN]);
  });

  it('is removed after a refund', async () => {
    const { fakes } = await buyRoller(await startTestApp());
    fakes.billing.setOwnership('none');
    await restartTestApp(fakes);
    expect(fakes.secureStorage.items.size).toBe(0);
  });
});

describe('the stored entitlement', () => {
  it('survives an offline restart when the Keystore fails', async () => {
    const testApp = await startTestApp();
    testApp.fakes.secureStorage.isFailing = true;
    await buyRoller(testApp);
    expect(isRollerUnlocked(await restartTestApp(testApp.fakes, { network: 'none' }))).toBe(true);
  });

  it('survives an offline restart when key-value storage fails', async () => {
    const testApp = await startTestApp();
    testApp.fakes.preferencesStorage.isWriteFailing = true;
    await buyRoller(testApp);
    expect(isRollerUnlocked(await restartTestApp(testApp.fakes, { network: 'none' }))).toBe(true);
  });

  it('stays revoked after an offline restart', async () => {
    const { fakes } = await buyRoller(await startTestApp());
    fakes.billing.setOwnership('none');
    await restartTestApp(fakes);
    expect(isRollerUnlocked(await restartTestApp(fakes, { network: 'none' }))).toBe(false);
  });
});
