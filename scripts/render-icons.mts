import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';

import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Trellis/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** The width and height of the logo's view box, and of the splash logo in points. */
const LOGO_SIZE = 96;

const logo = readFileSync('assets/logo.svg', 'utf8');

function extractElement(pattern: RegExp): string {
  const element = logo.match(pattern)?.[0];
  if (element === undefined) {
    throw new Error(`assets/logo.svg has no element that matches ${pattern}`);
  }
  return element;
}

const definitions = extractElement(/<defs>.*<\/defs>/s);
const roundedTile = extractElement(/<rect [^>]*url\(#background\)[^>]*>/);
const glyph = extractElement(/<g .*<\/g>/s);

/** Covers a centred canvas of `canvasSize` logo units. */
function createFullBleedTile(canvasSize: number): string {
  const origin = (LOGO_SIZE - canvasSize) / 2;
  return `<rect x="${origin}" y="${origin}" width="${canvasSize}" height="${canvasSize}" fill="url(#background)"/>`;
}

/** Centres `content` on a canvas of `canvasSize` logo units. */
function renderImage(content: string, canvasSize: number, pixelSize: number) {
  const origin = (LOGO_SIZE - canvasSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}">${definitions}${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writeImage(path: string, image: ReturnType<typeof sharp>) {
  mkdirSync(dirname(path), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(path);
}

async function writeAndroidImages(density: string, scale: number) {
  // An adaptive layer is 108 dp. This canvas keeps the glyph inside its 66 dp safe circle.
  const adaptiveCanvasSize = 160;
  // The system splash icon is 288 dp.
  const splashCanvasSize = 288;
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;

  await writeImage(
    `${mipmapDirectory}/ic_launcher.png`,
    renderImage(roundedTile + glyph, 104, 48 * scale),
  );
  await writeImage(
    `${mipmapDirectory}/ic_launcher_background.png`,
    renderImage(
      createFullBleedTile(adaptiveCanvasSize),
      adaptiveCanvasSize,
      108 * scale,
    ),
  );
  await writeImage(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    renderImage(glyph, adaptiveCanvasSize, 108 * scale),
  );
  await writeImage(
    `${ANDROID_RESOURCES}/drawable-${density}/bootsplash_logo.png`,
    renderImage(
      roundedTile + glyph,
      splashCanvasSize,
      splashCanvasSize * scale,
    ),
  );
}

async function writeIosImages() {
  // The App Store rejects an icon with an alpha channel, and iOS rounds the corners itself.
  await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    renderImage(
      createFullBleedTile(LOGO_SIZE) + glyph,
      LOGO_SIZE,
      1024,
    ).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    await writeImage(
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
      renderImage(roundedTile + glyph, LOGO_SIZE, LOGO_SIZE * scale),
    );
  }
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await writeAndroidImages(density, scale);
}
await writeIosImages();
