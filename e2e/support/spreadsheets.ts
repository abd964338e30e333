import type { Page } from '@playwright/test';

/** Presses the button named `buttonName`, and answers the picker with a CSV file. */
export async function pickCsvFile(page: Page, buttonName: string, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await chooser
  ).setFiles({ name: 'guide-2027.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
