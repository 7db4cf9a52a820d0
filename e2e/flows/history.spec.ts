import { createHistoryEntry } from '../../test/createHistoryEntry';
import { expect, test } from '../support/fixtures';

test('a swipe reveals the button that deletes an entry', async ({ app, page }) => {
  const entry = createHistoryEntry();
  await app.openRoute('/history', { storage: { [`history/${entry.id}`]: entry } });
  await app.swipeRow(page.getByText(entry.resultText));
  await app.pressControl('common.delete');
  await expect(page.getByText('No translations yet.')).toBeVisible();
});
