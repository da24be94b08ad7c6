import { BackHandler } from 'react-native';
import { backButton } from './backButton';

function interceptPresses() {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = backButton.interceptPresses(listener);
  return { listener, remove, unsubscribe, handlePress: addEventListener.mock.lastCall[1] };
}

test('a press calls the listener and is reported as handled, so that the app does not exit', () => {
  const { listener, handlePress } = interceptPresses();

  expect(handlePress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the handler', () => {
  const { remove, unsubscribe } = interceptPresses();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
