import path from 'node:path';

export const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
export const COLOR_SCHEMES = ['light', 'dark'] as const;
/** The test annotation that tells the reporter the name of a capture. */
export const CAPTURE_ANNOTATION_TYPE = 'capture';

export function getScreenshotPath(projectName: string, captureName: string, colorScheme: string): string {
  return path.join(SCREENSHOT_DIRECTORY, projectName, `${captureName}-${colorScheme}.png`);
}
