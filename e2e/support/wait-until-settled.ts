import type {Page} from '@playwright/test';

/** Ends the wait on a screen that changes continuously. */
const TIMEOUT_MS = 3000;

/**
 * Resolves when the DOM has not changed for `frameCount` frames and no finite
 * CSS animation runs. Reanimated writes a style in each frame of a transition.
 */
export function waitUntilSettled(page: Page, frameCount = 12): Promise<void> {
  return page.evaluate(
    async limits => {
      await document.fonts.ready;
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => {
        idleFrameCount = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        attributes: true,
        characterData: true,
        childList: true,
      });
      const deadline = performance.now() + limits.timeoutMs;
      while (
        idleFrameCount < limits.frameCount &&
        performance.now() < deadline
      ) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(
            ({playState, effect}) =>
              playState === 'running' &&
              effect?.getTiming().iterations !== Infinity,
          );
        idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    },
    {frameCount, timeoutMs: TIMEOUT_MS},
  );
}
