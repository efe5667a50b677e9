import { isTooBigToOpen, PHOTO_LONG_SIDE_PX, shrinkTo } from '../photoRules';

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
  [1600, 1600, undefined],
  [640, 480, undefined],
])('%d × %d is resized to %j', (width, height, size) => {
  expect(shrinkTo({ width, height }, PHOTO_LONG_SIDE_PX)).toEqual(size);
});

test.each([
  [{ width: 15_000, height: 14_000, fileSize: 50_000_000 }, false],
  [{ width: 15_001, height: 14_000 }, true],
  [{ width: 0, height: 0, fileSize: 50_000_001 }, true],
])('whether %j is too big to open is %s', (photo, isTooBig) => {
  expect(isTooBigToOpen(photo)).toBe(isTooBig);
});
