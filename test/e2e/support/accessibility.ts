import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test, without stopping it, if axe finds a serious or critical violation on `page`. */
export async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each check, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  const failures = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));

  expect.soft(failures, `Accessibility violations on ${screenName}`).toEqual([]);
}
