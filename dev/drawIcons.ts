/** Derives the app's icons, splash and favicon from the mark. Run with `npm run icons`. */

import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name: string) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

const PICTURES = [
  { name: 'icon.png', size: 1024, markSize: 640, background: '#FFF7ED' },
  // Android crops this one, to as little as the circle in its middle.
  { name: 'adaptive-icon.png', size: 1024, markSize: 440, background: 'transparent' },
  { name: 'splash.png', size: 512, markSize: 400, background: 'transparent' },
  { name: 'favicon.png', size: 96, markSize: 96, background: 'transparent' },
];

for (const { name, size, markSize, background } of PICTURES) {
  const mark = await sharp(asset('mark.svg')).resize(markSize).png().toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .toFile(asset(name));
}
