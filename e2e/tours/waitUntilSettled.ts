const STABLE_FRAME_COUNT = 12;

/**
 * Waits until no skeleton, image load or animation is left. Unless the screen `isChanging`, as one
 * with a progress count is, it also waits for the document to stop changing.
 */
export async function waitUntilSettled(page, isChanging = false) {
  await page.evaluate(
    async (requiredFrameCount) => {
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => (stableFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      while (stableFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        const indicators = [
          ...document.querySelectorAll('[aria-label="Loading"], [aria-busy="true"]'),
        ];
        const isBusy =
          indicators.some((indicator) => !indicator.closest('[aria-hidden="true"]')) ||
          [...document.images].some(
            (image) => !image.complete && image.checkVisibility() && image.loading !== 'lazy',
          );
        stableFrameCount = isBusy ? 0 : stableFrameCount + 1;
      }
      observer.disconnect();
    },
    isChanging ? 1 : STABLE_FRAME_COUNT,
  );
}
