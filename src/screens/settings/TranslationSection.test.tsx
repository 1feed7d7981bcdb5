import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { startTestApp, type TestAppOptions } from '@test/startTestApp';

async function openSettings(options: TestAppOptions = {}) {
  const testApp = await startTestApp({ settings: { targetLang: 'ja' }, ...options });
  await renderApp(testApp);
  await pressControl(/^Settings/);
  return testApp;
}

async function searchLanguages(query: string) {
  await pressControl(/^Translate to/);
  fireEvent.changeText(screen.getByLabelText('Search languages'), query);
}

it('downloads the target language on request', async () => {
  await openSettings();
  await pressControl('Get Japanese');
  expect(screen.getByText('Japanese · Downloaded')).toBeOnTheScreen();
});

it('retries a failed download', async () => {
  const { fakes } = await openSettings();
  fakes.translator.isDownloadFailing = true;
  await pressControl('Get Japanese');
  fakes.translator.isDownloadFailing = false;
  await pressControl('Retry Japanese');
  expect(screen.getByText('Japanese · Downloaded')).toBeOnTheScreen();
});

it('names a missing connection as the cause of a failed download', async () => {
  await openSettings({ network: 'none' });
  await pressControl('Get Japanese');
  expect(screen.getByText("Japanese · You're offline")).toBeOnTheScreen();
});

it('waits for Wi-Fi when the switch is on', async () => {
  await openSettings({ network: 'other' });
  await pressControl(/^Download on Wi-Fi only/, 'switch');
  await pressControl('Get Japanese');
  expect(screen.getByText('Japanese · Waiting for Wi-Fi')).toBeOnTheScreen();
});

it('shows the language that was chosen in the picker', async () => {
  await openSettings();
  await searchLanguages('deutsch');
  await pressControl(/^German/, 'radio');
  expect(screen.getByText('German · Not downloaded')).toBeOnTheScreen();
});

it('lists the languages again after a search without a match', async () => {
  await openSettings();
  await searchLanguages('Klingon');
  await pressControl('Show all languages');
  expect(screen.getByRole('radio', { name: /^Japanese/ })).toBeChecked();
});

it('links to Google Translate', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings();
  await pressControl(/Google Translate/, 'link');
  expect(openUrl).toHaveBeenCalledWith('https://translate.google.com');
});
