// Renders every icon and launch image from assets/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const BRAND_COLOR = '#0064DC';
const TRANSPARENT = '#00000000';
const ICON_LOGO_RATIO = 0.76;
const LAUNCH_LOGO_POINTS = 128;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Kerasma/Images.xcassets';

async function writeImage(filePath, { size, logoSize, background }) {
  const logo = await sharp('assets/logo.svg', { density: 288 }).resize(Math.round(logoSize)).toBuffer();
  const image = sharp({ create: { width: size, height: size, channels: 4, background } }).composite([
    { input: logo },
  ]);
  await mkdir(path.dirname(filePath), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (background === TRANSPARENT ? image : image.removeAlpha()).toFile(filePath);
}

function writeIcon(filePath, size) {
  return writeImage(filePath, { size, logoSize: size * ICON_LOGO_RATIO, background: BRAND_COLOR });
}

function writeLogo(filePath, size, logoSize) {
  return writeImage(filePath, { size, logoSize, background: TRANSPARENT });
}

await writeIcon('assets/images/app-icon.png', 288);

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await writeIcon(`${mipmapDirectory}/ic_launcher.png`, 48 * scale);
  // A launcher shows the central 72 dp of an adaptive icon's 108 dp.
  await writeLogo(`${mipmapDirectory}/ic_launcher_foreground.png`, 108 * scale, 52 * scale);
  await writeLogo(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
    288 * scale,
    LAUNCH_LOGO_POINTS * scale,
  );
}

const iconSet = JSON.parse(await readFile(`${IOS_ASSETS}/AppIcon.appiconset/Contents.json`, 'utf8'));
for (const { filename, size, scale } of iconSet.images) {
  await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/${filename}`, parseInt(size) * parseInt(scale));
}

for (const scale of [1, 2, 3]) {
  const size = LAUNCH_LOGO_POINTS * scale;
  await writeLogo(`${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`, size, size);
}
