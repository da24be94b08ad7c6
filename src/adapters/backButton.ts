import { BackHandler } from 'react-native';
import type { Services } from '../services';

export const backButton: Services['backButton'] = {
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
