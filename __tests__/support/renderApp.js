import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import App from '../../App';
import { createTestServices, flushPromises } from './testServices';

/** Long enough for a mocked screen transition to end. */
const TRANSITION_MS = 50;

/** Runs `callback` inside act(), and waits for the updates and writes that it starts. */
export async function runAndFlush(callback = () => {}) {
  await act(async () => {
    await callback();
    await flushPromises();
  });
}

/** Advances Jest's fake timers. The clock stand-in moves separately. */
export function advanceTimers(durationMs) {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services, path) {
  Linking.getInitialURL.mockResolvedValue(path ? `aasal:/${path}` : null);
  render(<App services={services} />);
  // Each stage starts in an effect of the one before: the store, the link, the screen's code, its content.
  for (let stage = 0; stage < 4; stage += 1) await advanceTimers(TRANSITION_MS);
}

/** Starts the real app at the link `path`, with createTestServices(options), and returns those services. */
export async function launchApp({ path, services, ...options } = {}) {
  const appServices = services ?? createTestServices(options);
  await mountApp(appServices, path);
  return appServices;
}

export async function relaunchApp(services, path) {
  await runAndFlush(() => screen.unmount());
  await mountApp(services, path);
}

/** Presses `element`. `position` is the touch's `{ pageX, pageY }`, which a screen reader does not supply. */
export async function pressElement(element, position = {}) {
  await runAndFlush(() => fireEvent.press(element, { nativeEvent: position }));
  await advanceTimers(TRANSITION_MS);
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
export const pressTestId = (testID, position) => pressElement(screen.getByTestId(testID), position);
export const enterText = (label, text) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Presses an ActionSheet row, then sends the `onDismiss` that iOS sends once the Modal has gone. */
export async function chooseSheetAction(name) {
  await pressButton(name);
  await runAndFlush(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  await advanceTimers(TRANSITION_MS);
}
