import type { PickedPhoto, SquareCrop } from './mediaServices';

/** A smaller square is too blurred to recognise once it fills the board. */
const MIN_CROP_SIZE_PX = 200;
const MAX_ZOOM = 4;

export type PhotoSize = Pick<PickedPhoto, 'width' | 'height'>;

export function isPhotoLargeEnough(photo: PhotoSize): boolean {
  return getShortSide(photo) >= MIN_CROP_SIZE_PX;
}

/** The largest square, centred. */
export function getInitialCrop(photo: PhotoSize): SquareCrop {
  const size = getShortSide(photo);
  return { x: (photo.width - size) / 2, y: (photo.height - size) / 2, size };
}

/** 1 for the largest square. */
export function getZoom(photo: PhotoSize, crop: SquareCrop): number {
  return getShortSide(photo) / crop.size;
}

export function getMaxZoom(photo: PhotoSize): number {
  return clamp(getShortSide(photo) / MIN_CROP_SIZE_PX, 1, MAX_ZOOM);
}

/** Moves `crop` by the given pixels, as far as the photo's edges. */
export function moveCrop(
  photo: PhotoSize,
  crop: SquareCrop,
  deltaX: number,
  deltaY: number,
): SquareCrop {
  return {
    x: clamp(crop.x + deltaX, 0, photo.width - crop.size),
    y: clamp(crop.y + deltaY, 0, photo.height - crop.size),
    size: crop.size,
  };
}

/** Resizes `crop` around its centre, and keeps it inside the photo. */
export function zoomCrop(photo: PhotoSize, crop: SquareCrop, zoom: number): SquareCrop {
  const size = getShortSide(photo) / clamp(zoom, 1, getMaxZoom(photo));
  const inset = (crop.size - size) / 2;
  return moveCrop(photo, { ...crop, size }, inset, inset);
}

/** Rounds down to whole pixels, which keeps the crop inside the photo. */
export function roundCrop({ x, y, size }: SquareCrop): SquareCrop {
  return { x: Math.floor(x), y: Math.floor(y), size: Math.floor(size) };
}

function getShortSide({ width, height }: PhotoSize): number {
  return Math.min(width, height);
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
