import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Services } from '../services';

export const keepAwake: Services['keepAwake'] = {
  setEnabled: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
