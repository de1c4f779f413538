import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { BUILT_IN_SEQUENCE } from '../../../constants/builtInSequence';
import {
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  relaunchApp,
  runAndFlush,
} from '../../support/renderApp';
import { TODAY } from '../../support/testServices';

const [FIRST_PHRASE, SECOND_PHRASE, LAST_PHRASE] = BUILT_IN_SEQUENCE.phrases;

const launchCounter = (counter, records) => launchApp({ path: '/counter', records: { counter, ...records } });

function expectPosition(phrase, count) {
  expect(screen.getByTestId('counter-phrase')).toHaveTextContent(phrase.text);
  expect(screen.getByTestId('counter-count')).toHaveTextContent(String(count));
}

test('the tap that reaches the target moves to the next phrase', async () => {
  await launchCounter({ count: 32 });
  await pressTestId('counter-tap');
  expectPosition(SECOND_PHRASE, 0);
});

test('a touch, for which a phone sends both a touch end and a press, counts once', async () => {
  await launchCounter({ count: 0 });
  const event = { nativeEvent: { changedTouches: [{ identifier: 0 }] }, preventDefault() {} };
  await runAndFlush(() => {
    fireEvent(screen.getByTestId('counter-tap'), 'touchEnd', event);
    fireEvent.press(screen.getByTestId('counter-tap'), event);
  });
  expectPosition(FIRST_PHRASE, 1);
});

test('the last phrase completes a round', async () => {
  await launchCounter({ phraseIndex: 2, count: 33 });
  await pressTestId('counter-tap');
  expectPosition(FIRST_PHRASE, 0);
  expect(screen.getByTestId('counter-rounds')).toHaveTextContent('الدورات: 1');
});

test('a tap vibrates lightly and the target more strongly', async () => {
  const { haptics } = await launchCounter({ count: 31 });
  await pressTestId('counter-tap');
  await pressTestId('counter-tap');
  expect(haptics.play.mock.calls).toEqual([['tap'], ['target']]);
});

test('nothing vibrates with haptics off', async () => {
  const { haptics } = await launchCounter({}, { settings: { haptics: false } });
  await pressTestId('counter-tap');
  expect(haptics.play).not.toHaveBeenCalled();
});

test("a tap is stored at once and added to the day's log", async () => {
  const { storage } = await launchCounter({});
  await pressTestId('counter-tap');
  expect(storage.readRecord('counter').count).toBe(1);
  expect(storage.readRecord(`log:${TODAY}`).beads).toBe(1);
});

test('undo crosses back into the previous round after a restart', async () => {
  const services = await launchCounter({ phraseIndex: 2, count: 33 });
  await pressTestId('counter-tap');
  await relaunchApp(services, '/counter');
  await pressTestId('counter-undo');
  expectPosition(LAST_PHRASE, 33);
  expect(screen.getByTestId('counter-rounds')).toHaveTextContent('الدورات: 0');
});

test('reset changes nothing until it is confirmed', async () => {
  const { storage } = await launchCounter({ phraseIndex: 1, count: 5, rounds: 2 });
  await pressButton('تصفير');
  expect(storage.readRecord('counter').count).toBe(5);
  await pressTestId('dialog-confirm');
  expect(storage.readRecord('counter')).toMatchObject({ phraseIndex: 0, count: 0, rounds: 0 });
});

test("Android's back button closes the dialog and stays on the screen", async () => {
  await launchCounter({ count: 5 });
  await pressButton('تصفير');
  await runAndFlush(() => fireEvent(screen.getByTestId('dialog-confirm'), 'requestClose'));
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  expectPosition(FIRST_PHRASE, 5);
});

test('switching sequences and back keeps the count', async () => {
  const sequence = { id: 'a', name: 'استغفار', phrases: [{ id: 'b', text: 'أستغفر الله', target: 100 }] };
  await launchCounter({ count: 12 }, { sequences: [sequence] });
  for (const { name } of [sequence, BUILT_IN_SEQUENCE]) {
    await pressButton(/اختيار الوِرد/);
    await pressElement(screen.getByRole('radio', { name }));
  }
  expectPosition(FIRST_PHRASE, 12);
});

test('a screen reader hears each count and each new phrase', async () => {
  await launchCounter({ count: 31 });
  await pressButton('سبّح، 31 من 33');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('32');
  await pressButton('سبّح، 32 من 33');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(SECOND_PHRASE.text);
});
