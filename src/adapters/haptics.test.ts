import { nativeModules } from '../../test/nativeModules';
import { haptics } from './haptics';

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('plays %s as %s, subject to the system setting', (kind, nativeType) => {
  haptics.playFeedback(kind);
  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    nativeType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
