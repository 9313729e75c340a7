import { test } from '../support/test';
import { TOURS } from '../tours/tours';
import { waitUntilSettled } from '../tours/waitUntilSettled';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

for (const viewport of VIEWPORTS) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`captures the ${tourName} tour at ${viewport.width} points`, async ({ page }) => {
      await page.setViewportSize(viewport);

      await runTour(
        page,
        async (screenName, { height = viewport.height, isChanging = false } = {}) => {
          await page.setViewportSize({ ...viewport, height });
          for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({ colorScheme });
            await waitUntilSettled(page, isChanging);
            await page.screenshot({
              path: `screenshots/${viewport.width}/${colorScheme}/${screenName}.png`,
            });
          }
          await page.setViewportSize(viewport);
        },
      );
    });
  }
}
