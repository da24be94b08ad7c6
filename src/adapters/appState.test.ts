import { AppState } from 'react-native';
import { createAppState } from './appState';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('starts from the native state %s as %s', (status, expected) => {
  AppState.currentState = status;
  expect(createAppState().getSnapshot()).toBe(expected);
});

test('follows change events', () => {
  AppState.currentState = 'active';
  const appState = createAppState();
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  emitChange?.('inactive');
  expect(appState.getSnapshot()).toBe('inactive');
});
