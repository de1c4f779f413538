// Stands in for the native views under the real list: it lays out text, measures views and scrolls.
// Events have the shapes that Fabric sends, and go only to the reader that is on top of the stack.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { clampNumber } from '../../../utils/numbers';
import { advanceTimers, launchApp, runAndFlush } from '../../support/renderApp';

const WIDTH = 390;
const VIEWPORT_HEIGHT = 640;
const HEADING_HEIGHT = 140;
const FOOTER_HEIGHT = 30;
const WORDS_PER_LINE = 6;
const FRAME_MS = 16;
const MAX_SETTLE_FRAME_COUNT = 60;
export const LINE_HEIGHT = 64;

const HIDDEN = { includeHiddenElements: true };
const offsetsByList = new WeakMap();
const laidOutParagraphs = new WeakSet();

export const getList = () => screen.getByTestId('quran-text');
const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};
const isListItem = (element) => getStyle(element).position === 'absolute';
const readText = (node) => (typeof node === 'string' ? node : node.children.map(readText).join(''));
const createLayoutEvent = (height, y = 0) => ({ nativeEvent: { layout: { x: 0, y, width: WIDTH, height } } });

function findHostAncestor({ parent }, isMatch) {
  return typeof parent.type === 'string' && isMatch(parent) ? parent : findHostAncestor(parent, isMatch);
}

const getScrollOffset = (list) => offsetsByList.get(list) ?? list.props.contentOffset?.y ?? 0;

/** Wraps a paragraph's rendered text, and notes the line on which each verse starts. */
function layOutParagraph(paragraph) {
  const item = findHostAncestor(paragraph, isListItem);
  const textTop = within(item).queryByTestId(/^heading-/, HIDDEN) ? HEADING_HEIGHT : 0;
  const lines = [];
  const verseTops = {};
  let wordCount = 0;

  for (const verse of within(paragraph).getAllByTestId(/^verse-/, HIDDEN)) {
    for (const word of readText(verse).split(/(?<= )/)) {
      if (wordCount % WORDS_PER_LINE === 0)
        lines.push({ text: '', y: lines.length * LINE_HEIGHT, height: LINE_HEIGHT });
      wordCount += 1;
      lines.at(-1).text += word;
      verseTops[verse.props.testID] ??= getStyle(item).top + textTop + lines.at(-1).y;
    }
  }
  return { paragraph, lines, verseTops, textTop, textHeight: lines.length * LINE_HEIGHT };
}

const layOutParagraphs = (list) =>
  within(list).queryAllByTestId('quran-paragraph', HIDDEN).map(layOutParagraph);

/** Fabric answers measure() synchronously, and the list relies on it. `this` is the measured view. */
function measureView(callback) {
  if (this.props.testID === 'quran-text') {
    callback(0, 0, WIDTH, VIEWPORT_HEIGHT);
    return;
  }
  if (!isListItem(this)) return;

  const item = screen.UNSAFE_root.find(({ instance }) => instance === this);
  const { textTop, textHeight } = layOutParagraph(within(item).getByTestId('quran-paragraph', HIDDEN));
  const [endSpace] = item.findAll((element) => getStyle(element).minHeight > VIEWPORT_HEIGHT / 2);
  callback(0, 0, WIDTH, textTop + textHeight + (endSpace ? getStyle(endSpace).minHeight : FOOTER_HEIGHT));
}

// Every mocked native component shares this function.
ScrollView.prototype.measure.mockImplementation(measureView);

function sendLayoutEvents(list) {
  for (const { paragraph, lines, textTop, textHeight } of layOutParagraphs(list)) {
    if (laidOutParagraphs.has(paragraph)) continue;
    laidOutParagraphs.add(paragraph);
    paragraph.props.onTextLayout({ nativeEvent: { lines } });
    paragraph.props.onLayout(createLayoutEvent(textHeight, textTop));
  }
}

function sendScrollEvent(list, y) {
  offsetsByList.set(list, y);
  list.props.onScroll({ nativeEvent: { contentOffset: { x: 0, y } } });
}

/** Lets `durationMs` pass, then carries out the last scroll command and lays out what has been mounted. */
export async function advanceFrame(durationMs = FRAME_MS) {
  await advanceTimers(durationMs);
  const list = getList();
  const { scrollTo } = ScrollView.prototype;
  const command = scrollTo.mock.lastCall?.[0];
  scrollTo.mockClear();
  if (command) await runAndFlush(() => sendScrollEvent(list, command.y));
  await runAndFlush(() => sendLayoutEvents(list));
}

/** Waits until a newly mounted list is measured, positioned and shown. */
export async function settleReader() {
  const viewport = findHostAncestor(getList(), (element) => element.props.onLayout);
  await runAndFlush(() => viewport.props.onLayout(createLayoutEvent(VIEWPORT_HEIGHT)));
  const isHidden = () => getStyle(findHostAncestor(getList(), () => true)).opacity === 0;
  for (let frame = 0; frame < MAX_SETTLE_FRAME_COUNT && isHidden(); frame += 1) await advanceFrame();
  expect(getList()).toBeVisible();
}

export async function launchReader(path, records, options) {
  const services = await launchApp({ path, records, ...options });
  await settleReader();
  return services;
}

/** Returns the distance from the top of the list to the verse's first line; Infinity if it is not mounted. */
export function getVerseOffset(surah, ayah) {
  const list = getList();
  const verseTops = Object.assign({}, ...layOutParagraphs(list).map((layout) => layout.verseTops));
  return (verseTops[`verse-${surah}-${ayah}`] ?? Infinity) - getScrollOffset(list);
}

export const expectVerseAtTop = (surah, ayah) => expect(getVerseOffset(surah, ayah)).toBeCloseTo(0, 0);

/** Sends one scroll event. */
export async function scrollBy(distance) {
  const list = getList();
  await runAndFlush(() => sendScrollEvent(list, getScrollOffset(list) + distance));
  await advanceFrame();
}

/** Scrolls, a screen at a time, until the verse is at the top. An earlier verse must be mounted. */
export async function scrollToVerse(surah, ayah) {
  while (Math.abs(getVerseOffset(surah, ayah)) >= 1) {
    await scrollBy(clampNumber(getVerseOffset(surah, ayah), -VIEWPORT_HEIGHT, VIEWPORT_HEIGHT));
  }
}

export function longPressVerse(surah, ayah) {
  return runAndFlush(() => fireEvent(screen.getByTestId(`verse-${surah}-${ayah}`), 'longPress'));
}
