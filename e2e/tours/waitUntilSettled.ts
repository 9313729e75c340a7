const STABLE_FRAME_COUNT = 12;

/** Waits until no skeleton, image load or animation is left, and the document stops changing. */
export async function waitUntilSettled(page) {
  await page.evaluate(async (requiredFrameCount) => {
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
  }, STABLE_FRAME_COUNT);
}
