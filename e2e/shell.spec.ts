import { expect, test } from './support/fixtures';
import { screenshot } from './support/screenshot';

test('an unknown address leads back to Home', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByRole('button', { name: 'Go to Home' })).toBeVisible();
  await screenshot(page, 'not-found');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute(
    'aria-selected',
    'true'
  );
});
