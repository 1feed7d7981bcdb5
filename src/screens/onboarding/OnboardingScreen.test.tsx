import { act, screen } from '@testing-library/react-native';
import type { PermissionStatus } from '@/services/dependencies/permissions';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { advanceTime, startTestApp, type TestApp } from '@test/startTestApp';

const NO_PERMISSIONS = { overlay: false, notificationAccess: false };
const HELP_TITLE = 'Was the switch greyed out?';

async function renderWithPermissions(permissions: Partial<PermissionStatus>) {
  return renderApp(await startTestApp({ permissions }));
}

async function returnFromSettings({ fakes }: TestApp, changes: Partial<PermissionStatus> = {}) {
  act(() => fakes.permissions.returnFromSettings(changes));
  await advanceTime();
}

it.each([
  ['Display over other apps', 'overlay'],
  ['Notification access', 'notificationAccess'],
])("opens Android's page for %s", async (title, expectedPage) => {
  const { fakes } = await renderWithPermissions(NO_PERMISSIONS);

  await pressControl(`Grant ${title}`);

  expect(fakes.permissions.store.getState().openPage).toBe(expectedPage);
});

it('marks a permission as granted on return', async () => {
  const testApp = await renderWithPermissions(NO_PERMISSIONS);
  await pressControl('Grant Display over other apps');

  await returnFromSettings(testApp, { overlay: true });

  expect(screen.getByText('Granted')).toBeOnTheScreen();
  expect(screen.queryByText(HELP_TITLE)).toBeNull();
});

it('leads to Home once both permissions are granted', async () => {
  const testApp = await renderWithPermissions({ notificationAccess: false });
  await pressControl('Grant Notification access');

  await returnFromSettings(testApp, { notificationAccess: true });

  expect(screen.getByRole('heading', { name: 'Cueline' })).toBeOnTheScreen();
});

it('explains restricted settings only after a return without the grant', async () => {
  const testApp = await renderWithPermissions(NO_PERMISSIONS);
  await pressControl('Grant Notification access');
  expect(screen.queryByText(HELP_TITLE)).toBeNull();

  await returnFromSettings(testApp);

  expect(screen.getByText(HELP_TITLE)).toBeOnTheScreen();
});

it('opens App info from the explanation', async () => {
  const testApp = await renderWithPermissions(NO_PERMISSIONS);
  await pressControl('Grant Notification access');
  await returnFromSettings(testApp);

  await pressControl('Open App info');

  expect(testApp.fakes.permissions.store.getState().openPage).toBe('appInfo');
});

it('stays open when it is reached with both permissions granted', async () => {
  const testApp = await renderWithPermissions({});
  await pressControl(/^Settings/);
  await pressControl(/^Permissions/);

  await pressControl('Manage Notification access');
  await returnFromSettings(testApp);

  expect(screen.getAllByText('Granted')).toHaveLength(2);
});
