import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test as baseTest } from '../support/fixtures';
import { CAPTURE_ANNOTATION_TYPE, COLOR_SCHEMES, getScreenshotPath } from './screenshotPaths';

const AUDITED_PROJECT_NAME = 'en-390';
const IDLE_DURATION_MS = 250;
/** A skeleton pulses, and a delayed image loads, for as long as the test holds the response. */
const SETTLE_TIMEOUT_MS = 3000;

/** Resolves once images have loaded and nothing has changed the page for IDLE_DURATION_MS. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      const startMs = performance.now();
      let lastChangeMs = startMs;
      const observer = new MutationObserver(() => (lastChangeMs = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (performance.now() - lastChangeMs < idleDurationMs && performance.now() - startMs < timeoutMs) {
        await new Promise(requestAnimationFrame);
        const isLoading = [...document.images].some(image => !image.complete);
        const isAnimating = document.getAnimations().some(animation => animation.playState === 'running');
        if (isLoading || isAnimating) lastChangeMs = performance.now();
      }
      observer.disconnect();
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({
      resultTypes: ['violations'],
      // These concern the browser's tab title and keyboard scrolling, which a phone does not have.
      rules: { 'document-title': { enabled: false }, 'scrollable-region-focusable': { enabled: false } },
    })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.replaceAll(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
}

export const test = baseTest.extend<{ capture: (name: string) => Promise<void> }>({
  capture: async ({ phone: { page } }, use, testInfo) => {
    await use(async name => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        await page.screenshot({ path: getScreenshotPath(testInfo.project.name, name, colorScheme) });
        if (testInfo.project.name === AUDITED_PROJECT_NAME) {
          expect
            .soft(await findAccessibilityViolations(page), `Accessibility of ${name}-${colorScheme}`)
            .toEqual([]);
        }
      }
      await page.emulateMedia({ colorScheme: 'light' });
      await waitUntilSettled(page);
      testInfo.annotations.push({ type: CAPTURE_ANNOTATION_TYPE, description: name });
    });
  },
});

export { expect };
