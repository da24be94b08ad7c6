import { applyGesture, measureTouches } from './cropGesture';
import { getInitialCrop } from './squareCrop';

const landscape = { width: 3000, height: 2000 };

test('measureTouches gives the midpoint and distance of two touches', () => {
  const touches = [
    { pageX: 0, pageY: 0 },
    { pageX: 30, pageY: 40 },
  ];
  expect(measureTouches(touches)).toEqual({ x: 15, y: 20, distance: 50 });
});

test('dragging the photo to the right moves the crop to the left', () => {
  const drag = { from: { x: 0, y: 0, distance: 0 }, to: { x: 20, y: 0, distance: 0 } };
  const crop = applyGesture(landscape, getInitialCrop(landscape), drag, 200);
  expect(crop).toEqual({ x: 300, y: 0, size: 2000 });
});

test('spreading two fingers to twice their distance halves the crop', () => {
  const pinch = { from: { x: 0, y: 0, distance: 50 }, to: { x: 0, y: 0, distance: 100 } };
  expect(applyGesture(landscape, getInitialCrop(landscape), pinch, 200).size).toBe(1000);
});
