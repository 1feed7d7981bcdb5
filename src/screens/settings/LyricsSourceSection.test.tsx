import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { pressAndroidBack, pressControl } from '@test/screenActions';
import { advanceTime, startTestApp } from '@test/startTestApp';

const CLEARTEXT_ADDRESS = 'http://other.example.org';

async function renderWithTypedAddress(address: string) {
  const testApp = await renderApp(await startTestApp());
  await pressControl(/^Settings/);
  fireEvent.changeText(screen.getByLabelText('Address'), address);
  return {
    ...testApp,
    getSavedAddress: () => testApp.app.stores.settings.getState().lyricsBaseUrl,
  };
}

it('shows the normalized address after the field loses focus', async () => {
  await renderWithTypedAddress(' Other.Example.org/ ');

  fireEvent(screen.getByLabelText('Address'), 'blur');
  await advanceTime();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('https://other.example.org');
});

it('tests the typed address', async () => {
  const { fakes } = await renderWithTypedAddress('other.example.org');

  await pressControl('Test');

  expect(fakes.providerBaseUrls.at(-1)).toBe('https://other.example.org');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('names the cause of a failed test', async () => {
  const { fakes } = await renderWithTypedAddress('other.example.org');
  act(() => fakes.device.setNetwork('none'));

  await pressControl('Test');

  expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
});

it('keeps an invalid address in the field and names the cause', async () => {
  await renderWithTypedAddress(CLEARTEXT_ADDRESS);

  await pressControl('Test');

  expect(screen.getByRole('alert')).toHaveTextContent(/not encrypted/);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue(CLEARTEXT_ADDRESS);
});

it('ignores the result of a test when the address has changed since', async () => {
  const { fakes } = await renderWithTypedAddress('first.example.org');
  fakes.lyricsProvider.gate.hold();
  await pressControl('Test');
  fireEvent.changeText(screen.getByLabelText('Address'), 'second.example.org');
  fireEvent(screen.getByLabelText('Address'), 'blur');

  fakes.lyricsProvider.gate.release();
  await advanceTime();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('saves a valid address when the user goes back', async () => {
  const { getSavedAddress } = await renderWithTypedAddress('other.example.org');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Cueline' })).toBeOnTheScreen();
  expect(getSavedAddress()).toBe('https://other.example.org');
});

it('saves a valid address when the user switches to another app', async () => {
  const { fakes, getSavedAddress } = await renderWithTypedAddress('other.example.org');

  await act(async () => fakes.device.setState({ isActivityVisible: false }));

  expect(getSavedAddress()).toBe('https://other.example.org');
});

it('keeps an invalid address when Back closes the question about it', async () => {
  await renderWithTypedAddress(CLEARTEXT_ADDRESS);
  await pressAndroidBack();

  fireEvent(screen.getByText('Discard this address?'), 'requestClose');

  expect(screen.queryByText('Discard this address?')).toBeNull();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue(CLEARTEXT_ADDRESS);
});

it('leaves with the previous source when the user discards an invalid address', async () => {
  const { getSavedAddress } = await renderWithTypedAddress(CLEARTEXT_ADDRESS);
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen.getByRole('heading', { name: 'Cueline' })).toBeOnTheScreen();
  expect(getSavedAddress()).toBe('https://lyrics.example.org');
});
