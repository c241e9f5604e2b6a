import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs axe-core on the open page in the light and the dark color scheme. */
export async function listAxeViolations(page: Page) {
  const violations = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const result = await new AxeBuilder({ page }).analyze();
    violations.push(...result.violations.map((violation) => ({ colorScheme, ...violation })));
  }
  return violations;
}
