import type {Page} from '@playwright/test';
import axe from 'axe-core';

import {SIZES} from '@app/theme/metrics';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const FAILING_IMPACTS = ['serious', 'critical'];

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function runAxe(page: Page, options: axe.RunOptions): Promise<string[]> {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(async runOptions => {
    const results = await window.axe!.run('main', {
      ...runOptions,
      resultTypes: ['violations'],
      selectors: false,
    });
    return results.violations;
  }, options);
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .getByRole('main')
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `target-size: ${control.offsetWidth}x${control.offsetHeight} "${control.ariaLabel ?? control.textContent}"`,
          ),
      SIZES.touchTarget,
    );
}

/** Lists axe's serious and critical violations, and controls below 44 points. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  const violations = await runAxe(page, {
    rules: {
      // These two concern the Tab key. A phone's screen reader scrolls any
      // region, and never focuses an element inside a hidden one.
      'scrollable-region-focusable': {enabled: false},
      'aria-hidden-focus': {enabled: false},
    },
  });
  return [...violations, ...(await findSmallTargets(page))];
}

/** Runs the one rule whose result depends on the colour scheme. */
export function findContrastViolations(page: Page): Promise<string[]> {
  return runAxe(page, {runOnly: ['color-contrast']});
}
