import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/test';
import { TOURS } from './tours/tours';
import { waitUntilSettled } from './tours/waitUntilSettled';

const MIN_TARGET_SIZE = 44;

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).include('#root').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

function listSmallTargets(page) {
  const controls = page
    .locator('#root')
    .locator('[role=button], [role=checkbox], [role=radio], [role=tab]');
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map((element) => `target below ${minSize} points: ${element.getAttribute('aria-label')}`),
    MIN_TARGET_SIZE,
  );
}

async function listRawValues(page) {
  return (
    (await page.locator('#root').ariaSnapshot()).match(/\b(NaN|null|undefined|Infinity)\b/g) ?? []
  );
}

test.use({ reducedMotion: 'reduce' });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`finds no accessibility fault on the ${tourName} tour`, async ({ page }) => {
    test.setTimeout(900_000);
    const faults = [];

    await runTour(page, async (screenName, { isChanging = false } = {}) => {
      await waitUntilSettled(page, isChanging);
      const screenFaults = [
        ...(await listAxeViolations(page)),
        ...(await listSmallTargets(page)),
        ...(await listRawValues(page)),
      ];
      faults.push(...screenFaults.map((fault) => `${screenName}: ${fault}`));
    });

    expect(faults).toEqual([]);
  });
}
