import { AccessibilityInfo, Dimensions } from 'react-native';
import { createAccessibility } from './accessibility';

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
}

beforeEach(() => setWindow(400, 1));

test('follows the system font scale', () => {
  const accessibility = createAccessibility();
  setWindow(400, 1.5);
  expect(accessibility.getSnapshot().textScale).toBe(1.5);
});

test('does not notify when only the window size changes', () => {
  const listener = jest.fn();
  createAccessibility().subscribe(listener);
  setWindow(900, 1);
  expect(listener).not.toHaveBeenCalled();
});

test('reads the initial reduce motion setting', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  const accessibility = createAccessibility();
  await new Promise<void>((resolve) => accessibility.subscribe(resolve));
  expect(accessibility.getSnapshot()).toEqual({ textScale: 1, isReduceMotionEnabled: true });
});

test('follows a change of the reduce motion setting', () => {
  const accessibility = createAccessibility();
  const [eventName, emitChange] =
    jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall ?? [];
  emitChange?.(true);
  expect(eventName).toBe('reduceMotionChanged');
  expect(accessibility.getSnapshot().isReduceMotionEnabled).toBe(true);
});
