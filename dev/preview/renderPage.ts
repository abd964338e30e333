import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

const FONT_URLS = import.meta.glob<string>('../../apps/mobile/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** A phone registers each font under its file name. The full weight range prevents synthetic bold. */
async function loadFont([path, url]: [string, string]): Promise<void> {
  const fontFamily = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
  document.fonts.add(await new FontFace(fontFamily, `url(${url})`, { weight: '100 900' }).load());
}

export async function renderPage(page: ReactElement): Promise<void> {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');
  await Promise.all(Object.entries(FONT_URLS).map(loadFont));
  // Reporting an error that a boundary caught makes it fail a browser test.
  createRoot(container, { onCaughtError: error => reportError(error) }).render(page);
}
