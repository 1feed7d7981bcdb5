import { createBillingAdapter } from './billingAdapter';

const UNLOCKED = { rollerUnlocked: true, purchaseToken: 'token', isPending: false };
const PENDING = { rollerUnlocked: false, purchaseToken: null, isPending: true };
const NOT_OWNED = { rollerUnlocked: false, purchaseToken: null, isPending: false };

function buildPurchase(overrides = {}) {
  return {
    productIds: ['focused_roller'],
    purchaseToken: 'token',
    state: 'purchased',
    isAcknowledged: false,
    ...overrides,
  };
}

function createBilling(purchases = []) {
  const nativeModule = {
    onPurchasesUpdate: jest.fn(() => ({ remove: jest.fn() })),
    startEventForwarding: jest.fn(),
    queryPrice: jest.fn(async (productId) => ({ focused_roller: '2,99 €' })[productId]),
    launchPurchaseFlow: jest.fn().mockResolvedValue(purchases),
    queryPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
  };
  const billing = createBillingAdapter(nativeModule);
  const listener = jest.fn();
  billing.subscribe(listener);
  const [[emitUpdate]] = nativeModule.onPurchasesUpdate.mock.calls;
  return { billing, nativeModule, listener, emitUpdate };
}

afterEach(() => jest.restoreAllMocks());

it("returns the store's price of the roller", async () => {
  expect(await createBilling().billing.getPrice()).toBe('2,99 €');
});

describe.each(['buy', 'restore'])('%s', (methodName) => {
  it('unlocks the roller for a completed purchase', async () => {
    expect(await createBilling([buildPurchase()]).billing[methodName]()).toEqual(UNLOCKED);
  });

  it('acknowledges a completed purchase', async () => {
    const { billing, nativeModule } = createBilling([buildPurchase()]);
    await billing[methodName]();
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  it('reports a pending payment without unlocking', async () => {
    const { billing } = createBilling([buildPurchase({ state: 'pending' })]);
    expect(await billing[methodName]()).toEqual(PENDING);
  });
});

it.each([{ isAcknowledged: true }, { state: 'pending' }, { productIds: ['other'] }])(
  'does not acknowledge a purchase with %j',
  async (overrides) => {
    const { billing, nativeModule } = createBilling([buildPurchase(overrides)]);
    await billing.restore();
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  },
);

it.each([{ state: 'unspecified' }, { productIds: ['other'] }])(
  'restores nothing from a purchase with %j',
  async (overrides) => {
    expect(await createBilling([buildPurchase(overrides)]).billing.restore()).toEqual(NOT_OWNED);
  },
);

it('unlocks while the acknowledgement is still pending', async () => {
  const { billing, nativeModule } = createBilling([buildPurchase()]);
  nativeModule.acknowledgePurchase.mockReturnValue(new Promise(() => {}));
  expect(await billing.buy()).toEqual(UNLOCKED);
});

it('retries a failed acknowledgement at the next query', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { billing, nativeModule } = createBilling([buildPurchase()]);
  nativeModule.acknowledgePurchase.mockRejectedValueOnce({ code: 'billing-failed' });
  await billing.buy();
  await billing.restore();
  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token'], ['token']]);
});

it('rejects a cancelled purchase flow with the native code', async () => {
  const { billing, nativeModule } = createBilling();
  nativeModule.launchPurchaseFlow.mockRejectedValue({ code: 'purchase-cancelled' });
  await expect(billing.buy()).rejects.toEqual({ code: 'purchase-cancelled' });
});

it('rejects a purchase flow that ends without the product', async () => {
  await expect(createBilling([]).billing.buy()).rejects.toMatchObject({ code: 'billing-failed' });
});

it('reports a payment that completes outside the purchase flow', () => {
  const { listener, emitUpdate } = createBilling();
  emitUpdate([buildPurchase()]);
  expect(listener.mock.calls).toEqual([[UNLOCKED]]);
});

it('acknowledges a payment that completes outside the purchase flow', () => {
  const { nativeModule, emitUpdate } = createBilling();
  emitUpdate([buildPurchase()]);
  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token']]);
});

it('does not report an update that lacks the product', () => {
  const { listener, emitUpdate } = createBilling();
  emitUpdate([]);
  expect(listener).not.toHaveBeenCalled();
});

it('sends no request to Play when subscribing', () => {
  const { nativeModule } = createBilling();
  expect(nativeModule.queryPurchases).not.toHaveBeenCalled();
  expect(nativeModule.queryPrice).not.toHaveBeenCalled();
});
