import { fireEvent, screen } from '@testing-library/react-native';
import { BUILT_IN_SEQUENCE } from '../../../constants/builtInSequence';
import { enterText, launchApp, pressButton, pressTestId, runAndFlush } from '../../support/renderApp';

const SEQUENCE = {
  id: 'mine',
  name: 'وردي',
  phrases: [
    { id: 'a', text: 'أستغفر الله', target: 100 },
    { id: 'b', text: 'لا إله إلا الله', target: 10 },
  ],
};

async function createSequence({ name = 'استغفار', text = 'أستغفر الله', target = '100' }) {
  const { storage } = await launchApp({ path: '/sequences' });
  await pressButton('وِرد جديد');
  await enterText('اسم الوِرد', name);
  await enterText('العبارة 1', text);
  await enterText('عدد مرات العبارة 1', target);
  await pressButton('حفظ');
  return storage.readRecord('sequences');
}

async function openEditor() {
  const records = { sequences: [SEQUENCE], counter: { sequenceId: SEQUENCE.id, count: 50 } };
  const { storage } = await launchApp({ path: '/sequences', records });
  await pressButton('تعديل: وردي');
  return storage;
}

test.each([
  ['١٠٠', 100],
  ['۳۳', 33],
  ['1٠', 10],
  [' 7 ', 7],
  ['\u200f٩٩٩٩', 9999],
])('the target "%s" is stored as %i', async (target, expectedTarget) => {
  expect((await createSequence({ target }))[0].phrases[0].target).toBe(expectedTarget);
});

test.each([
  [{ target: '٠' }, /من 1 إلى 9999/],
  [{ target: '١٠٠٠٠' }, /من 1 إلى 9999/],
  [{ target: '3.5' }, /من 1 إلى 9999/],
  [{ name: '  ' }, /فارغًا/],
  [{ name: 'و'.repeat(41) }, /40/],
  [{ text: 'و'.repeat(201) }, /200/],
])('invalid draft %# is refused with its cause', async (draft, expectedMessage) => {
  expect(await createSequence(draft)).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('the only phrase cannot be removed', async () => {
  await openEditor();
  await pressButton('حذف العبارة 2');
  expect(screen.getByRole('button', { name: 'حذف العبارة 1' })).toBeDisabled();
});

test('the built-in sequence can be copied but not deleted', async () => {
  const { storage } = await launchApp({ path: '/sequences' });
  expect(screen.queryByRole('button', { name: /حذف/ })).toBeNull();
  await pressButton(`نسخ: ${BUILT_IN_SEQUENCE.name}`);
  await pressButton('حفظ');
  expect(storage.readRecord('sequences')[0].phrases.map(({ target }) => target)).toEqual([33, 33, 34]);
});

test('a sequence can be renamed', async () => {
  await openEditor();
  await enterText('اسم الوِرد', 'ورد المساء');
  await pressButton('حفظ');
  expect(screen.getByRole('radio', { name: /ورد المساء/ })).toBeChecked();
});

test("lowering the active phrase's target leaves a valid count", async () => {
  const storage = await openEditor();
  await enterText('عدد مرات العبارة 1', '20');
  await pressButton('حفظ');
  expect(storage.readRecord('counter').count).toBe(19);
});

test('a screen reader action reorders the phrases', async () => {
  const storage = await openEditor();
  const handle = screen.getByRole('button', { name: 'ترتيب العبارة 1' });
  expect(handle.props.accessibilityActions).toEqual([{ name: 'moveDown', label: 'نقل إلى أسفل' }]);
  await runAndFlush(() =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }),
  );
  await pressButton('حفظ');
  expect(storage.readRecord('sequences')[0].phrases.map(({ id }) => id)).toEqual(['b', 'a']);
});

describe('leaving with unsaved text', () => {
  beforeEach(async () => {
    await openEditor();
    await enterText('اسم الوِرد', 'اسم آخر');
    await pressButton('رجوع');
  });

  test('can be cancelled, and the text stays', async () => {
    await pressButton('متابعة التعديل');
    expect(screen.getByLabelText('اسم الوِرد')).toHaveDisplayValue('اسم آخر');
  });

  test('can be confirmed, and the sequence is unchanged', async () => {
    await pressTestId('dialog-confirm');
    expect(screen.getByRole('radio', { name: /وردي/ })).toBeOnTheScreen();
  });
});
