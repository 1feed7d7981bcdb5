import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime } from '@test/startTestApp';

export const withinOverlay = () => within(screen.getByTestId('overlay'));
export const withinActivity = () => within(screen.getByTestId('activity'));

export async function switchOverlayOn() {
  fireEvent.press(screen.getByRole('switch', { name: /Floating lyrics/ }));
  await advanceTime();
}

export async function pressOverlayButton(name: string | RegExp) {
  fireEvent.press(withinOverlay().getByRole('button', { name }));
  await advanceTime();
}

export const getActiveRow = () => withinOverlay().getByRole('button', { selected: true });
