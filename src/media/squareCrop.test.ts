import { getInitialCrop, isPhotoLargeEnough, moveCrop, roundCrop, zoomCrop } from './squareCrop';

const landscape = { width: 3000, height: 2000 };

test('the initial crop of a panorama is its centre square', () => {
  expect(getInitialCrop({ width: 3000, height: 400 })).toEqual({ x: 1300, y: 0, size: 400 });
});

test('a move stops at the edges of the photo', () => {
  const crop = moveCrop(landscape, getInitialCrop(landscape), 9000, -9000);
  expect(crop).toEqual({ x: 1000, y: 0, size: 2000 });
});

test('a zoom keeps the centre of the crop', () => {
  const crop = zoomCrop(landscape, getInitialCrop(landscape), 2);
  expect(crop).toEqual({ x: 1000, y: 500, size: 1000 });
});

test('a small photo zooms only as far as 200 px', () => {
  const photo = { width: 300, height: 300 };
  expect(zoomCrop(photo, getInitialCrop(photo), 4).size).toBe(200);
});

test.each([
  [199, false],
  [200, true],
])('a short side of %d px is large enough: %s', (height, expected) => {
  expect(isPhotoLargeEnough({ width: 3000, height })).toBe(expected);
});

test('zooming out in a corner keeps the crop inside the photo', () => {
  const cornerCrop = { x: 2500, y: 1500, size: 500 };
  expect(zoomCrop(landscape, cornerCrop, 1)).toEqual({ x: 1000, y: 0, size: 2000 });
});

test('roundCrop rounds down to whole pixels', () => {
  expect(roundCrop({ x: 3.9, y: 4, size: 2049.5 })).toEqual({ x: 3, y: 4, size: 2049 });
});
