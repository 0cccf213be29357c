import { expect, type Locator, type Page } from '@playwright/test';

import { latestCode } from '../../apps/server/testing/mailbox';
import type { SpawnedServer } from '../../apps/server/testing/spawn-server';

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

/** Text on the top screen; those beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true }).first();

export async function expectTotal(page: Page, points: number): Promise<void> {
  await expect(
    page.getByRole('group', { name: `${points} Points in total`, exact: true })
  ).toBeVisible();
}

/** From any tab to Sort Result, with the camera off. */
export async function typeItem(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('textbox', { name: 'Item name' }).fill(name);
  await page.getByRole('textbox', { name: 'Item name' }).press('Enter');
}

/** From Sort Result to the verdict. */
export async function verifyByLocation(
  page: Page,
  quantity = 1
): Promise<void> {
  await button(page, 'I recycled it').click();
  for (let count = 1; count < quantity; count += 1)
    await button(page, 'One more').click();
  await button(page, 'Verify by location').click();
}

/** Fills in the Sign-in screen with the code from the server's mail folder. */
export async function signInByMail(
  page: Page,
  server: SpawnedServer,
  email: string
): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await button(page, 'Send me a code').click();
  const code = page.getByRole('textbox', { name: 'Six-digit code' });
  await expect(code).toBeVisible();
  await code.fill(latestCode(server.dataDir, email));
  await code.press('Enter');
}
