import path from 'node:path';

import type { Page } from '@playwright/test';

/** With SCREENSHOT_DIR set, saves the screen there as `name.png`; otherwise does nothing. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  // Lets pictures decode and bars fill.
  await page.waitForTimeout(500);
  await page.screenshot({ path: path.join(folder, `${name}.png`) });
}
