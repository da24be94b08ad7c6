import { AccessibilityInfo, Dimensions } from 'react-native';
import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import type { AccessibilitySettings } from '../services';

export function createAccessibility(): ObservableValue<AccessibilitySettings> {
  const settings = createObservableValue<AccessibilitySettings>({
    textScale: Dimensions.get('window').fontScale,
    isReduceMotionEnabled: false,
  });

  function updateSetting<Name extends keyof AccessibilitySettings>(
    name: Name,
    value: AccessibilitySettings[Name],
  ): void {
    const current = settings.getSnapshot();
    if (current[name] !== value) settings.setValue({ ...current, [name]: value });
  }

  function setReduceMotion(isEnabled: boolean): void {
    updateSetting('isReduceMotionEnabled', isEnabled);
  }

  Dimensions.addEventListener('change', () => {
    updateSetting('textScale', Dimensions.get('window').fontScale);
  });
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
  return settings;
}
