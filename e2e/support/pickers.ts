import type { Page } from '@playwright/test';
import { getButton } from './locators';

type PickedFiles = Parameters<Page['setInputFiles']>[1];

/** Presses the button named `buttonName`, and answers the picker with `files`. */
export async function pickFiles(page: Page, buttonName: string, files: PickedFiles): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

export function pickCsvFile(page: Page, buttonName: string, content: string | Buffer): Promise<void> {
  return pickFiles(page, buttonName, {
    name: 'guide-2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
