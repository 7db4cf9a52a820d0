import { expect, test } from '../support/fixtures';

test('feedback written offline reaches the server when the connection returns', async ({
  app,
  page,
  context,
}) => {
  await app.openRoute('/feedback');
  await context.setOffline(true);
  await page.getByLabel('Your message').fill('Sent by the browser test.');
  await app.pressControl('feedback.send');
  await expect(page.getByText('Queued')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});
