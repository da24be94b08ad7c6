import type { Line } from '../import/shapes';

export function createSquare(corner: number, size: number): Line {
  const oppositeCorner = corner + size;
  return [
    [corner, corner],
    [oppositeCorner, corner],
    [oppositeCorner, oppositeCorner],
    [corner, oppositeCorner],
    [corner, corner],
  ];
}
