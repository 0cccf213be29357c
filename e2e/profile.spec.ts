import { expect, test } from './support/fixtures';
import { screenshot } from './support/screenshot';

for (const [way, buttons] of [
  ['signing out', ['Sign out']],
  ['deleting the account', ['Delete account', 'Delete for good']],
]) {
  test(`${way} ends the session on the phone and the server`, async ({
    page,
    server,
    signIn,
  }) => {
    const user = await server.signUp();
    await signIn(user);
    await page.goto('/profile');
    await expect(page.getByText(user.email)).toBeVisible();
    await screenshot(page, 'profile');
    for (const name of buttons)
      await page.getByRole('button', { name }).click();
    await expect(page.getByText(user.email)).toBeHidden();
    expect((await user.get('/me')).status).toBe(401);
  });
}
