import { mkdir } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

const SOURCE_DIRECTORY = 'assets/source';
const OUTPUT_DIRECTORY = 'assets/images';
const BACKGROUND_PATH = `${SOURCE_DIRECTORY}/background.svg`;

/** In pixels. Android's launchers may crop an adaptive icon to a circle of 61% of its side. */
const ICON_SIZE = 1024;
const MARK_SIZE = 720;
const ADAPTIVE_MARK_SIZE = 480;
/** Three times the 72 dpi at which an SVG unit is one pixel. */
const ILLUSTRATION_DPI = 216;
const ROUND_MASK = Buffer.from(
  `<svg width="${ICON_SIZE}" height="${ICON_SIZE}"><circle cx="50%" cy="50%" r="50%"/></svg>`,
);

function createTransparentIcon(): Sharp {
  return sharp({
    create: { width: ICON_SIZE, height: ICON_SIZE, channels: 4, background: 'transparent' },
  });
}

function renderMark(size: number): Promise<Buffer> {
  return sharp(`${SOURCE_DIRECTORY}/mark.svg`).resize(size).toBuffer();
}

/** Renders the app icon, the adaptive icon, the splash image and the illustration from SVG. */
async function buildIcons(): Promise<void> {
  const mark = { input: await renderMark(MARK_SIZE) };
  const adaptiveMark = { input: await renderMark(ADAPTIVE_MARK_SIZE) };
  const images = {
    icon: sharp(BACKGROUND_PATH).composite([mark]).removeAlpha(),
    adaptiveIcon: createTransparentIcon().composite([adaptiveMark]),
    splash: sharp(BACKGROUND_PATH).composite([mark, { input: ROUND_MASK, blend: 'dest-in' }]),
    emptyLibrary: sharp(`${SOURCE_DIRECTORY}/emptyLibrary.svg`, { density: ILLUSTRATION_DPI }),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void buildIcons();
