/** `large` is for a parent and a child choosing together. */
export type PickerSize = 'compact' | 'large';

export interface PickerProps {
  size: PickerSize;
  columnCount: number;
}
