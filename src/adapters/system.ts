import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemService } from '../services';

export function createSystemService(): SystemService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
