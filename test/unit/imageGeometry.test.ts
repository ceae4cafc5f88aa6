import { expect, test } from 'vitest';
import { getCropRectangle } from '../../app/src/features/files/imageGeometry';
import { fitImageSize } from '../../app/src/shared/images';

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
  [
    { width: 20_000, height: 2 },
    { width: 2048, height: 1 },
  ],
])('%o fits 2048 px as %o', (size, expectedSize) => {
  expect(fitImageSize(size, { width: 2048, height: 2048 })).toEqual(expectedSize);
});

test.each([
  [
    { scale: 1, x: 0, y: 0 },
    { originX: 500, originY: 0, width: 1000, height: 1000 },
  ],
  [
    { scale: 2, x: 40, y: -20 },
    { originX: 650, originY: 300, width: 500, height: 500 },
  ],
  [
    { scale: 1, x: -101, y: 1 },
    { originX: 1000, originY: 0, width: 1000, height: 1000 },
  ],
])('transform %o of a 2000x1000 image selects %o', (transform, expectedRectangle) => {
  expect(getCropRectangle({ width: 2000, height: 1000 }, 200, transform)).toEqual(
    expectedRectangle,
  );
});
