import axe from 'axe-core';
import { capture } from '../support/capture';
import { expect } from '../support/journey';

const GRAVE_IMPACTS = ['serious', 'critical'];

async function findViolations(page) {
  // The server's content security policy would refuse a script tag.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window['axe'].run({ resultTypes: ['violations'], preload: false })).violations,
  );
  return violations
    .filter(({ impact }) => GRAVE_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page, which clips what it cannot hold: so its own width would never tell. */
function findOverflow() {
  // A table's headings scroll along with its figures.
  const scrolls = (part) => getComputedStyle(part).overflowX === 'auto' || part.dataset.testid === 'headings';
  const isInSidewaysScroller = ({ parentElement: parent }) =>
    parent !== null && (scrolls(parent) || isInSidewaysScroller(parent));
  // The video that keeps the screen awake is meant to be off it.
  return [...document.body.querySelectorAll(':not(video, source)')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInSidewaysScroller(element);
    })
    .map((element) => `overflow: ${element.textContent.slice(0, 80) || element.outerHTML.slice(0, 200)}`);
}

/** Checks the page as it stands. A fault fails the test, but lets the tour go on. */
export async function inspect(page, name) {
  expect.soft([...(await findViolations(page)), ...(await page.evaluate(findOverflow))], name).toEqual([]);
  await capture(page, name);
}

function control(page, name) {
  const byRole = (role) => page.getByRole(role, { name, exact: true });
  return byRole('button').or(byRole('tab')).or(byRole('radio')).first();
}

function takeStep(page, step) {
  if (typeof step === 'function') return step();
  if (typeof step === 'string' && step.startsWith('/')) return page.goto(step);
  return control(page, step).click();
}

/**
 * Inspects each stop in turn, and leaves any sheet by Escape. A stop lists its steps (a path to load, the name of
 * a control to tap, or a function), then the text that shows it has been reached.
 */
export async function tour(page, stops: Record<string, unknown[]>) {
  for (const [name, steps] of Object.entries(stops)) {
    for (const step of steps.slice(0, -1)) await takeStep(page, step);
    await expect(page.getByText(steps.at(-1)).filter({ visible: true }).first(), name).toBeVisible();
    await expect(page.getByRole('progressbar'), name).toHaveCount(0);
    await inspect(page, name);
    await expect(async () => {
      await page.keyboard.press('Escape');
      expect(await page.getByRole('dialog').count(), name).toBe(0);
    }).toPass();
  }
}
