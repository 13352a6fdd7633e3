import type { Locator } from '@playwright/test';

/** A row reacts only while the dragged one overlaps it, so the pointer moves in small steps. */
const STEP_PIXELS = 12;

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses on `handle`, and moves vertically to the middle of `target`, one step a frame. */
async function movePointer(handle: Locator, target: Locator, pointer) {
  await handle.hover({ trial: true });
  const start = await getCenter(handle);
  const distance = (await getCenter(target)).y - start.y;
  const stepCount = Math.ceil(Math.abs(distance) / STEP_PIXELS);

  await pointer.press(start);
  for (let step = 0; step <= stepCount; step++) {
    await pointer.move({ x: start.x, y: start.y + (distance * step) / stepCount });
    await handle.page().evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.release();
}

export function dragWithMouse(handle: Locator, target: Locator) {
  const { mouse } = handle.page();
  return movePointer(handle, target, {
    press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  });
}

/** Needs a context with `hasTouch`. Playwright's own touchscreen can only tap. */
export async function dragWithTouch(handle: Locator, target: Locator) {
  const page = handle.page();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await movePointer(handle, target, {
    press: (point) => sendTouch('touchStart', [point]),
    move: (point) => sendTouch('touchMove', [point]),
    release: () => sendTouch('touchEnd', []),
  });
}
