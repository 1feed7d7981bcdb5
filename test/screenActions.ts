import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { advanceTime } from './startTestApp';

/** Presses the control with `role` and `name`, and settles the result. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

function getSlider(title: string) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

/** Moves a slider without a touch, as a screen reader does. */
export async function stepSlider(title: string, value: number): Promise<void> {
  fireEvent(getSlider(title), 'rNCSliderValueChange', { nativeEvent: { value } });
  await advanceTime();
}

/** Touches a slider and moves it, without releasing it. */
export async function dragSlider(title: string, value: number): Promise<void> {
  fireEvent(getSlider(title), 'rNCSliderSlidingStart', { nativeEvent: { value } });
  await stepSlider(title, value);
}

export async function releaseSlider(title: string, value: number): Promise<void> {
  fireEvent(getSlider(title), 'rNCSliderSlidingComplete', { nativeEvent: { value } });
  await advanceTime();
}
