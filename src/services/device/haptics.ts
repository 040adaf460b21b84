import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../../types/services';

// Feedback is optional, so a device without a vibrator reports no error.
export const haptics: Haptics = {
  playTap: () =>
    void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  playSuccess: () =>
    void notificationAsync(NotificationFeedbackType.Success).catch(
      () => undefined,
    ),
};
