export interface DeviceSize {
  width: number;
  height: number;
  insets: { top: number; bottom: number; left: number; right: number };
  keyboardHeight: number;
}

/** An iPhone SE of 2016, an iPhone 14 in both orientations, and an iPad Air. */
export const DEVICE_SIZES: DeviceSize[] = [
  {
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0, left: 0, right: 0 },
    keyboardHeight: 253,
  },
  {
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
    keyboardHeight: 336,
  },
  {
    width: 844,
    height: 390,
    insets: { top: 0, bottom: 21, left: 47, right: 47 },
    keyboardHeight: 209,
  },
  {
    width: 1180,
    height: 820,
    insets: { top: 24, bottom: 20, left: 0, right: 0 },
    keyboardHeight: 422,
  },
];

export function formatSize({ width, height }: DeviceSize): string {
  return `${width}x${height}`;
}
