import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { OWN_WORDS, SCREENS_IN } from './language';

const PHONE = { width: 390, height: 844 };
const SMALL = { width: 360, height: 640 };
const SMALL_IPHONE = { width: 375, height: 667 };
const DESKTOP = { width: 1280, height: 800 };

const LOOKS = [
  ['light', SMALL],
  ...(process.env.LONG_TESTS
    ? [
        ['dark', PHONE],
        ['light', PHONE],
        ['dark', SMALL],
        ['dark', DESKTOP],
        ['light', DESKTOP],
      ]
    : []),
];

/** Runs in the page. It scales text as a phone's font setting does, which leaves icons and every other size alone. */
function scaleText(factor) {
  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    return fontFamily.includes('Barlow') && [parseFloat(fontSize), parseFloat(lineHeight)];
  });
  elements.forEach((element, index) => {
    if (!sizes[index]) return;
    // The browser ignores the two props by which a phone limits scaling, so they are read from React.
    let scale = factor;
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? factor));
    }
    const [fontSize, lineHeight] = sizes[index].map((size) => `${size * scale}px`);
    Object.assign(element.style, { fontSize, lineHeight });
  });
}

/** Runs in the page. Text is clipped if a box that cannot scroll cuts it, other than by a deliberate ellipsis. */
function clippedTexts() {
  const isClipped = (text) => {
    const box = text.getBoundingClientRect();
    let [mayCutX, mayCutY] = [true, true];
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      mayCutX &&= !/auto|scroll/.test(overflowX);
      mayCutY &&= !/auto|scroll/.test(overflowY);
      if (mayCutX && overflowX === 'hidden' && (box.left < frame.left - 1 || box.right > frame.right + 1))
        return true;
      if (mayCutY && overflowY === 'hidden' && (box.top < frame.top - 1 || box.bottom > frame.bottom + 1))
        return true;
    }
    return false;
  };
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...root.querySelectorAll('div[dir=auto], h1[dir=auto]')]
    .filter((text) => text.checkVisibility() && /\w/.test(text.textContent) && isClipped(text))
    .map((text) => text.textContent.slice(0, 40));
}

/** Runs in the page. A translation that is too long ends in an ellipsis, or has a word broken over two lines. */
function crampedTexts(ownWords) {
  const known = new Set(ownWords);
  const wordsOf = (text) => [...text.matchAll(/\p{L}+/gu)];
  const isBroken = (node) =>
    wordsOf(node.data).some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return known.has(word) && new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  const isCutShort = (text) =>
    getComputedStyle(text).overflowX !== 'visible' &&
    (text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 8) &&
    wordsOf(text.textContent).every(([word]) => known.has(word));
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...root.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && wordsOf(text.textContent).length > 0)
    .filter((text) => isCutShort(text) || [...text.childNodes].some((node) => node.data && isBroken(node)))
    .map((text) => text.textContent.slice(0, 60));
}

/** Checks what is on screen in each look and with 200% text, and leaves a screenshot of each in `test-results`. */
export async function inspect(page, name) {
  const check = async (look) => {
    await page.waitForTimeout(200);
    await page
      .waitForFunction(
        () => [...document.querySelectorAll('[data-testid=map]')].every(({ map }) => map?.isStyleLoaded()),
        null,
        { timeout: 2000 },
      )
      .catch(() => {});
    await page.screenshot({ path: `${test.info().project.outputDir}/screens/${look}/${name}.png` });
    expect.soft(await page.evaluate(clippedTexts), `${name}, ${look}: clipped`).toEqual([]);
  };
  if (SCREENS_IN) {
    await page.setViewportSize(SMALL_IPHONE);
    await check(SCREENS_IN);
    return expect.soft(await page.evaluate(crampedTexts, OWN_WORDS), `${name}: cramped`).toEqual([]);
  }
  for (const [colorScheme, viewport] of LOOKS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await check(`${colorScheme}-${viewport.width}`);
    if (viewport !== (colorScheme === 'dark' ? PHONE : SMALL)) continue;
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe').analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
    expect.soft(serious, `${name}, ${colorScheme}: axe`).toEqual([]);
  }
  await page.setViewportSize(SMALL);
  await page.waitForTimeout(200);
  await page.evaluate(scaleText, 2);
  await check('large-text');
}
