import { advanceTime, restartTestApp, startTestApp, type TestApp } from '@test/startTestApp';

const OWNER = { isPremium: true, settings: { mode: 'roller' } } as const;

function getState({ app }: TestApp) {
  return { ...app.stores.entitlement.getState(), mode: app.stores.settings.getState().mode };
}

async function runCommand(
  { app }: TestApp,
  command: 'loadOffer' | 'buyRoller' | 'restorePurchase',
) {
  app.controllers.entitlement[command]();
  await advanceTime();
}

async function resumeActivity({ fakes }: TestApp) {
  fakes.device.setState({ isActivityVisible: false });
  fakes.device.setState({ isActivityVisible: true });
  await advanceTime();
}

async function startPendingPurchase() {
  const testApp = await startTestApp();
  testApp.fakes.billing.outcome = 'pending';
  await runCommand(testApp, 'loadOffer');
  await runCommand(testApp, 'buyRoller');
  return testApp;
}

describe('buying', () => {
  it.each([
    ['success', { rollerUnlocked: true, mode: 'roller', purchaseStatus: 'idle' }],
    ['cancel', { rollerUnlocked: false, mode: 'list', purchaseStatus: 'idle' }],
    ['pending', { rollerUnlocked: false, mode: 'list', purchaseStatus: 'pending' }],
    ['error', { rollerUnlocked: false, mode: 'list', purchaseStatus: 'purchase-failed' }],
    ['unavailable', { rollerUnlocked: false, mode: 'list', purchaseStatus: 'purchase-failed' }],
  ] as const)('handles the outcome %s', async (outcome, expectedState) => {
    const testApp = await startTestApp();
    testApp.fakes.billing.outcome = outcome;
    await runCommand(testApp, 'buyRoller');
    expect(getState(testApp)).toMatchObject(expectedState);
  });

  it('ignores commands while a purchase is in progress', async () => {
    const testApp = await startTestApp();
    testApp.fakes.billing.buyGate.hold();
    await runCommand(testApp, 'buyRoller');
    await runCommand(testApp, 'buyRoller');
    await runCommand(testApp, 'restorePurchase');
    expect(testApp.fakes.billing.calls).toEqual(['buy']);
  });

  it('clears an earlier failure when Premium opens again', async () => {
    const testApp = await startTestApp();
    testApp.fakes.billing.outcome = 'error';
    await runCommand(testApp, 'buyRoller');
    await runCommand(testApp, 'loadOffer');
    expect(getState(testApp).purchaseStatus).toBe('idle');
  });
});

describe('a pending payment', () => {
  it('switches to the roller when it completes', async () => {
    const testApp = await startPendingPurchase();
    testApp.fakes.billing.completePendingPurchase();
    expect(getState(testApp)).toMatchObject({ rollerUnlocked: true, mode: 'roller' });
  });

  it('unlocks without a mode change when it completed while the app was closed', async () => {
    const { fakes } = await startPendingPurchase();
    fakes.billing.setOwnership('owned');
    const state = getState(await restartTestApp(fakes));
    expect(state).toMatchObject({ rollerUnlocked: true, mode: 'list' });
  });

  it('is still pending after a restart', async () => {
    const { fakes } = await startPendingPurchase();
    expect(getState(await restartTestApp(fakes)).purchaseStatus).toBe('pending');
  });

  it('allows a new purchase after it is declined', async () => {
    const testApp = await startPendingPurchase();
    testApp.fakes.billing.setOwnership('none');
    await resumeActivity(testApp);
    expect(getState(testApp).purchaseStatus).toBe('idle');
  });
});

describe('restoring', () => {
  it.each([
    ['owned', { rollerUnlocked: true, mode: 'roller', purchaseStatus: 'idle' }],
    ['pending', { rollerUnlocked: false, mode: 'list', purchaseStatus: 'pending' }],
    ['none', { rollerUnlocked: false, mode: 'list', purchaseStatus: 'nothing-to-restore' }],
  ] as const)('handles the ownership %s', async (ownership, expectedState) => {
    const testApp = await startTestApp();
    testApp.fakes.billing.setOwnership(ownership);
    await runCommand(testApp, 'restorePurchase');
    expect(getState(testApp)).toMatchObject(expectedState);
  });

  it('reports a failure when offline', async () => {
    const testApp = await startTestApp({ network: 'none' });
    await runCommand(testApp, 'restorePurchase');
    expect(getState(testApp).purchaseStatus).toBe('restore-failed');
  });
});

describe('automatic verification', () => {
  it('makes no store call until Premium has been opened', async () => {
    const testApp = await startTestApp();
    await resumeActivity(testApp);
    expect(testApp.fakes.billing.calls).toEqual([]);
  });

  it('finishes startup before the query responds', async () => {
    const { app } = await startTestApp({
      ...OWNER,
      prepare: ({ billing }) => billing.restoreGate.hold(),
    });
    expect(app.stores.startup.getState().isLoaded).toBe(true);
  });

  it('keeps the last verified state offline', async () => {
    const testApp = await startTestApp({ ...OWNER, network: 'none' });
    expect(getState(testApp)).toMatchObject({ rollerUnlocked: true, mode: 'roller' });
  });

  it('returns to the list after a refund', async () => {
    const testApp = await startTestApp(OWNER);
    testApp.fakes.billing.setOwnership('none');
    await resumeActivity(testApp);
    expect(getState(testApp)).toMatchObject({ rollerUnlocked: false, mode: 'list' });
  });

  it('does not revoke on a network that Android has not validated', async () => {
    const testApp = await startTestApp(OWNER);
    testApp.fakes.billing.setOwnership('none');
    testApp.fakes.device.setState({ isNetworkValidated: false });
    await resumeActivity(testApp);
    expect(getState(testApp).rollerUnlocked).toBe(true);
  });

  it.each([
    ['before', resumeActivity, (testApp: TestApp) => runCommand(testApp, 'buyRoller')],
    ['during', (testApp: TestApp) => runCommand(testApp, 'buyRoller'), resumeActivity],
  ])('does not revoke through a query that started %s a purchase', async (_, ...steps) => {
    const testApp = await startTestApp();
    const { buyGate, restoreGate } = testApp.fakes.billing;
    await runCommand(testApp, 'loadOffer');
    buyGate.hold();
    restoreGate.hold();
    for (const runStep of steps) await runStep(testApp);

    buyGate.release();
    await advanceTime();
    restoreGate.release();
    await advanceTime();
    expect(getState(testApp)).toMatchObject({ rollerUnlocked: true, mode: 'roller' });
  });

  it('does not revoke through a query that a later one has overtaken', async () => {
    const testApp = await startPendingPurchase();
    const { billing } = testApp.fakes;
    billing.restoreGate.hold();
    await resumeActivity(testApp);
    billing.setOwnership('owned');
    await resumeActivity(testApp);

    billing.restoreGate.releaseAt(1);
    await advanceTime();
    billing.restoreGate.release();
    await advanceTime();
    expect(getState(testApp).rollerUnlocked).toBe(true);
  });

  it('starts in the list when the stored mode is the roller without an entitlement', async () => {
    const testApp = await startTestApp({ settings: { mode: 'roller' } });
    expect(getState(testApp).mode).toBe('list');
  });
});
