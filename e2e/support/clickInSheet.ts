import { expect, type Locator } from '@playwright/test';

/** A sheet slides by script, and a dropped frame makes Playwright take a moving target for a stable one. */
export async function clickInSheet(target: Locator): Promise<void> {
  await expect(async () => {
    const box = await target.boundingBox();
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.hover();
    expect(await target.boundingBox()).toEqual(box);
  }).toPass();
  await target.click();
}
