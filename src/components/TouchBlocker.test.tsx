import { act, render, screen } from '@testing-library/react-native';
import { TouchBlocker } from './TouchBlocker';

test.each([
  [300, true],
  [350, false],
])('after %i ms, covering the screen is %s', async (elapsedMs, isCovering) => {
  jest.useFakeTimers();
  await render(<TouchBlocker />);

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.toJSON()?.type === 'View').toBe(isCovering);
});
