import { setTimeout as sleep } from 'node:timers/promises';

const SWIPE_STEP_COUNT = 12;
const FRAME_MS = 20;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Raw touches at fixed points. Unlike locator.tap(), they neither follow an element nor wait for it. */
export async function createTouchscreen(page) {
  const devtools = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  return {
    async tap(point, durationMs) {
      await sendTouch('touchStart', point);
      await sleep(durationMs);
      await sendTouch('touchEnd');
    },
    /** The second finger lands before the first one lifts. */
    async tapWithOverlap({ x, y }) {
      const fingers = [-30, 30].map((offset, id) => ({ id, x: x + offset, y }));
      await sendTouch('touchStart', fingers[0]);
      await sendTouch('touchStart', ...fingers);
      for (const finger of fingers) await sendTouch('touchEnd', finger);
    },
    async swipe({ x, y }, distanceY, holdMs = 0) {
      await sendTouch('touchStart', { x, y });
      await sleep(holdMs);
      for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
        await sendTouch('touchMove', { x, y: y + (distanceY * step) / SWIPE_STEP_COUNT });
        await sleep(FRAME_MS);
      }
      await sendTouch('touchEnd');
    },
  };
}
