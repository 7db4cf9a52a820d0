import { chooseDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';

test('acceptance 6: a photographed 7.2 against 3.5–5.5 is flagged high', async ({ app, page }) => {
  await app.openRoute('/photo');
  await chooseDocument(app, 'lab');
  await expect(page.getByRole('button', { name: 'Калий' })).toContainText(/7\.2.*↑ High/);
});

test('acceptance 7: a photographed bill of 10 and 25.5 totals 35.5', async ({ app, page }) => {
  await app.openRoute('/photo');
  await chooseDocument(app, 'bill');
  await expect(page.getByText('¥35.50')).toBeVisible();
});
