import HapticFeedback from 'react-native-haptic-feedback';

import type { HapticsService } from '../haptics';

const nativeTypes = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const hapticsService: HapticsService = {
  triggerFeedback: (feedback) => HapticFeedback.trigger(nativeTypes[feedback]),
};
