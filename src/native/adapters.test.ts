import { createDeviceAdapter } from './deviceAdapter';
import { createMediaSessionsAdapter } from './mediaSessionsAdapter';
import { createOverlayWindowAdapter } from './overlayWindowAdapter';
import { createPermissionsAdapter } from './permissionsAdapter';

/** Like a Kotlin module, it emits only after `startEventForwarding`. */
function createNativeModule(eventNames, methods = {}) {
  const listeners = new Map();
  let isForwarding = false;
  const createEmitter = (eventName) => (listener) => {
    listeners.set(eventName, listener);
    return { remove: () => listeners.delete(eventName) };
  };
  return {
    ...Object.fromEntries(eventNames.map((eventName) => [eventName, createEmitter(eventName)])),
    ...methods,
    startEventForwarding: () => {
      isForwarding = true;
    },
    emit: (eventName, value) => {
      if (isForwarding) listeners.get(eventName)?.(value);
    },
  };
}

const BOUNDS = { x: null, y: 96, width: 360, height: 360 };
const OVERLAY_EVENTS = ['onBoundsChange', 'onWindowEvent'];

describe.each([
  ['onSessionsChange', createMediaSessionsAdapter, ['onSessionsChange'], [{ id: 'session' }]],
  ['onStateChange', createDeviceAdapter, ['onStateChange'], { isScreenOn: true }],
  ['onStatusChange', createPermissionsAdapter, ['onStatusChange'], { overlay: false }],
  ['onWindowEvent', createOverlayWindowAdapter, OVERLAY_EVENTS, { kind: 'hide-requested' }],
])('%s', (eventName, createAdapter, eventNames, value) => {
  it('reaches a subscriber', () => {
    const nativeModule = createNativeModule(eventNames);
    const listener = jest.fn();
    createAdapter(nativeModule).subscribe(listener);
    nativeModule.emit(eventName, value);
    expect(listener.mock.calls).toEqual([[value]]);
  });

  it('does not reach a removed subscriber', () => {
    const nativeModule = createNativeModule(eventNames);
    const listener = jest.fn();
    createAdapter(nativeModule).subscribe(listener)();
    eventNames.forEach((name) => nativeModule.emit(name, value));
    expect(listener).not.toHaveBeenCalled();
  });
});

it('receives an event that the module emits as forwarding starts', () => {
  const nativeModule = createNativeModule(['onSessionsChange']);
  const { startEventForwarding } = nativeModule;
  nativeModule.startEventForwarding = () => {
    startEventForwarding();
    nativeModule.emit('onSessionsChange', []);
  };
  const listener = jest.fn();
  createMediaSessionsAdapter(nativeModule).subscribe(listener);
  expect(listener.mock.calls).toEqual([[[]]]);
});

it.each([
  ['setBackgroundStartEnabled', createMediaSessionsAdapter, [true]],
  ['hideOverlay', createOverlayWindowAdapter, []],
  ['setMinimized', createOverlayWindowAdapter, [true]],
  ['setNavigationBarDark', createDeviceAdapter, [true]],
  ['setDocked', createOverlayWindowAdapter, [true]],
  ['setLocked', createOverlayWindowAdapter, [false]],
  ['showRevocationNotification', createPermissionsAdapter, []],
  ['cancelRevocationNotification', createPermissionsAdapter, []],
  ['seekToPosition', createMediaSessionsAdapter, ['session', 90_000]],
  ['openSettingsPage', createPermissionsAdapter, ['appInfo']],
])('passes %s to the module', (methodName, createAdapter, parameters) => {
  const method = jest.fn();
  createAdapter({ [methodName]: method })[methodName](...parameters);
  expect(method.mock.calls).toEqual([parameters]);
});

it.each([
  ['readSessions', 'permission-denied', createMediaSessionsAdapter],
  ['seekToPosition', 'session-not-found', createMediaSessionsAdapter],
  ['showOverlay', 'window-refused', createOverlayWindowAdapter],
  ['openSettingsPage', 'activity-not-found', createPermissionsAdapter],
  ['requestNotificationPermission', 'activity-not-found', createPermissionsAdapter],
  ['openActivity', 'activity-not-found', createDeviceAdapter],
])('rejects %s with the native code %s', async (methodName, code, createAdapter) => {
  const adapter = createAdapter({ [methodName]: jest.fn().mockRejectedValue({ code }) });
  await expect(adapter[methodName]()).rejects.toEqual({ code });
});

it('gives the window its size limits and handle ids', async () => {
  const showOverlay = jest.fn();
  await createOverlayWindowAdapter({ showOverlay }).showOverlay(BOUNDS);
  expect(showOverlay).toHaveBeenCalledWith(BOUNDS, {
    minWidth: 300,
    minHeight: 240,
    pillHeight: 52,
    dragHandleId: 'overlay-drag-handle',
    resizeHandleId: 'overlay-resize-handle',
  });
});

it('reports new bounds as a bounds-changed event', () => {
  const nativeModule = createNativeModule(OVERLAY_EVENTS);
  const listener = jest.fn();
  createOverlayWindowAdapter(nativeModule).subscribe(listener);
  nativeModule.emit('onBoundsChange', BOUNDS);
  expect(listener.mock.calls).toEqual([[{ kind: 'bounds-changed', bounds: BOUNDS }]]);
});
