// Renders the app icons and splash marks in assets/images from mark.svg.
// Usage: npx tsx tools/icons/renderIcons.ts
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

const IMAGE_SIZE = 1024;
const MARK_PATH = path.join(__dirname, 'mark.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

type IconVariant = {
  fileName: string;
  bookColor: string;
  pinColor: string;
  /** The mark's size relative to the image. */
  scale: number;
  backgroundColor?: string;
};

const ON_COPPER = { bookColor: '#FDF9F2', pinColor: '#F2B857' };
// Android masks an adaptive icon down to a circle 61% of the image's width.
const ADAPTIVE_SCALE = 0.66;
// Android 12 and later mask the splash image to a circle two thirds of its width.
const SPLASH_SCALE = 0.74;

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', ...ON_COPPER, scale: 1, backgroundColor: '#94501F' },
  { fileName: 'adaptive-icon.png', ...ON_COPPER, scale: ADAPTIVE_SCALE },
  {
    fileName: 'adaptive-icon-monochrome.png',
    bookColor: '#FFFFFF',
    pinColor: '#FFFFFF',
    scale: ADAPTIVE_SCALE,
  },
  { fileName: 'splash.png', bookColor: '#94501F', pinColor: '#2E6343', scale: SPLASH_SCALE },
  { fileName: 'splash-dark.png', bookColor: '#DDA269', pinColor: '#86C49A', scale: SPLASH_SCALE },
];

async function renderIcon(markTemplate: string, variant: IconVariant): Promise<Buffer> {
  const svg = markTemplate
    .replace('BOOK_COLOR', variant.bookColor)
    .replace('PIN_COLOR', variant.pinColor);
  const canvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext('2d');
  if (variant.backgroundColor) {
    context.fillStyle = variant.backgroundColor;
    context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  }
  const markSize = IMAGE_SIZE * variant.scale;
  const margin = (IMAGE_SIZE - markSize) / 2;
  context.imageSmoothingQuality = 'high';
  context.drawImage(await loadImage(Buffer.from(svg)), margin, margin, markSize, markSize);
  return canvas.encode('png');
}

async function renderIcons(): Promise<void> {
  const markTemplate = await readFile(MARK_PATH, 'utf8');
  for (const variant of VARIANTS) {
    const outputPath = path.join(OUTPUT_DIRECTORY, variant.fileName);
    await writeFile(outputPath, await renderIcon(markTemplate, variant));
    console.log(`Wrote ${outputPath}`);
  }
}

void renderIcons();
