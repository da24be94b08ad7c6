import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Services['haptics'] = {
  playFeedback: (kind) => trigger(FEEDBACK_TYPES[kind]),
};
