import type { SquareCrop } from './mediaServices';
import { getZoom, moveCrop, zoomCrop, type PhotoSize } from './squareCrop';

/** The midpoint of the first two touches and their distance, which is 0 for one touch. */
export interface TouchMeasure {
  x: number;
  y: number;
  distance: number;
}

/** Null without a touch. */
export function measureTouches(
  touches: readonly { pageX: number; pageY: number }[],
): TouchMeasure | null {
  const first = touches[0];
  if (!first) return null;
  const second = touches[1] ?? first;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Makes the photo follow a drag or a pinch on a frame of `frameSize` points. */
export function applyGesture(
  photo: PhotoSize,
  crop: SquareCrop,
  { from, to }: { from: TouchMeasure; to: TouchMeasure },
  frameSize: number,
): SquareCrop {
  const pinchRatio = from.distance > 0 && to.distance > 0 ? to.distance / from.distance : 1;
  const zoomedCrop = zoomCrop(photo, crop, getZoom(photo, crop) * pinchRatio);
  const pixelsPerPoint = zoomedCrop.size / frameSize;
  const deltaX = (from.x - to.x) * pixelsPerPoint;
  const deltaY = (from.y - to.y) * pixelsPerPoint;
  return moveCrop(photo, zoomedCrop, deltaX, deltaY);
}
