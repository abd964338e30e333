import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Reporter, Suite } from '@playwright/test/reporter';
import sharp from 'sharp';
import {
  CAPTURE_ANNOTATION_TYPE,
  COLOR_SCHEMES,
  getScreenshotPath,
  SCREENSHOT_DIRECTORY,
} from './screenshotPaths';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const PHONES_PER_SHEET = 5;
const PHONE_WIDTH = 390;
const MARGIN = 12;
const LABEL_HEIGHT = 34;
const BACKGROUND = '#c9ced6';

async function renderPhone(screenshotPath: string): Promise<Buffer> {
  const label = path.basename(screenshotPath, '.png').replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const labelSvg = `<svg width="${PHONE_WIDTH}" height="${LABEL_HEIGHT}"><text x="${MARGIN}" y="23" font-family="sans-serif" font-size="15">${label}</text></svg>`;
  return sharp(screenshotPath)
    .resize(PHONE_WIDTH)
    .extend({ top: LABEL_HEIGHT, right: MARGIN, bottom: MARGIN, left: MARGIN, background: BACKGROUND })
    .composite([{ input: Buffer.from(labelSvg), top: 0, left: 0 }])
    .toBuffer();
}

async function writeSheets(sheetName: string, screenshotPaths: string[]): Promise<void> {
  for (let startIndex = 0; startIndex < screenshotPaths.length; startIndex += PHONES_PER_SHEET) {
    const phones = await Promise.all(
      screenshotPaths.slice(startIndex, startIndex + PHONES_PER_SHEET).map(renderPhone),
    );
    const sheetPath = path.join(SHEET_DIRECTORY, `${sheetName}-${startIndex / PHONES_PER_SHEET + 1}.png`);
    // sharp refuses to join a single image.
    const sheet = phones.length > 1 ? sharp(phones, { join: { across: phones.length } }) : sharp(phones[0]);
    await sheet.toFile(sheetPath);
    console.log(path.relative(process.cwd(), sheetPath));
  }
}

/** Joins the captures of each spec file into sheets of a few phones, per project and colour scheme. */
export default class ContactSheetReporter implements Reporter {
  private projectSuites: Suite[] = [];

  onBegin(_config: unknown, rootSuite: Suite): void {
    this.projectSuites = rootSuite.suites;
  }

  async onEnd(): Promise<void> {
    await mkdir(SHEET_DIRECTORY, { recursive: true });
    for (const { title: projectName, suites: fileSuites } of this.projectSuites) {
      for (const fileSuite of fileSuites) {
        const captureNames = fileSuite
          .allTests()
          .flatMap(test => test.annotations)
          .flatMap(({ type, description }) =>
            type === CAPTURE_ANNOTATION_TYPE && description ? [description] : [],
          );
        for (const colorScheme of COLOR_SCHEMES) {
          await writeSheets(
            `${path.basename(fileSuite.title, '.spec.ts')}-${projectName}-${colorScheme}`,
            captureNames.map(name => getScreenshotPath(projectName, name, colorScheme)),
          );
        }
      }
    }
  }
}
