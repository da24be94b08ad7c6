import { DeviceEventEmitter } from 'react-native';
import { createKeyboard } from './keyboard';

const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

test('the value is true once the keyboard has appeared', () => {
  const keyboard = createKeyboard();

  DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);

  expect(keyboard.getSnapshot()).toBe(true);
});

test('the value is false once the keyboard has gone', () => {
  const keyboard = createKeyboard();
  DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);

  DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT);

  expect(keyboard.getSnapshot()).toBe(false);
});
