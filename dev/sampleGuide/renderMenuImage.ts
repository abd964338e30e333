import { fileURLToPath } from 'node:url';
import type { Language, MenuItem } from '@kerasma/shared';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import type { SampleRestaurant } from './sampleRestaurants';

const FONT_FILE = fileURLToPath(
  new URL('../../apps/mobile/assets/fonts/Literata-Regular.ttf', import.meta.url),
);
const PAGE_WIDTH = 1200;
const PAGE_MARGIN = 130;
const COLORS = { paper: '#FBF5E6', ink: '#26221C', heading: '#17477E', price: '#A2431D' };

function formatMenuItem(item: MenuItem, language: Language): string {
  const name = escapeHtml((language === 'el' && item.nameGreek) || item.name);
  if (item.priceEur === undefined) return name;

  const price = item.priceEur.toLocaleString(language, { style: 'currency', currency: 'EUR' });
  return `${name}   <span foreground="${COLORS.price}">${price}</span>`;
}

/** Returns the page's text as Pango markup. */
function formatMenu({ content, menuImageItems }: SampleRestaurant, language: Language): string {
  const localize = (english: string, greek?: string): string =>
    escapeHtml((language === 'el' && greek) || english);

  const lines = [
    `<span size="220%" foreground="${COLORS.heading}">${localize(content.name, content.nameGreek)}</span>`,
    `<span size="80%" letter_spacing="4000">${localize(content.area, content.areaGreek)}</span>`,
  ];
  for (const [index, item] of menuImageItems.entries()) {
    if (item.section !== menuImageItems[index - 1]?.section) {
      const section = localize(item.section, item.sectionGreek);
      lines.push(
        '<span size="50%"> </span>',
        `<span size="125%" foreground="${COLORS.heading}">— ${section} —</span>`,
      );
    }
    lines.push(formatMenuItem(item, language));
  }
  return `<span foreground="${COLORS.ink}">${lines.join('\n')}</span>`;
}

function drawPage(height: number): Buffer {
  const drawBorder = (inset: number, strokeWidth: number): string =>
    `<rect x="${inset}" y="${inset}" width="${PAGE_WIDTH - 2 * inset}" height="${height - 2 * inset}"
       fill="none" stroke="${COLORS.heading}" stroke-width="${strokeWidth}"/>`;

  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${height}">
       <rect width="100%" height="100%" fill="${COLORS.paper}"/>${drawBorder(40, 8)}${drawBorder(58, 2)}
     </svg>`,
  );
}

/** Renders `menuImageItems` as a printed menu card, in JPEG. */
export async function renderMenuImage(restaurant: SampleRestaurant, language: Language): Promise<Buffer> {
  const { data: text, info } = await sharp({
    text: {
      text: formatMenu(restaurant, language),
      font: 'Literata 36',
      fontfile: FONT_FILE,
      width: PAGE_WIDTH - 2 * PAGE_MARGIN,
      align: 'centre',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });

  return sharp(drawPage(info.height + 2 * PAGE_MARGIN))
    .composite([{ input: text }])
    .jpeg({ quality: 92 })
    .toBuffer();
}
