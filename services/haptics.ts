import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { ignoreError } from '../utils/ignoreError';
import type { Haptics } from './interfaces';

export const haptics: Haptics = {
  signalAnswer(isCorrect) {
    notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(ignoreError);
  },
};
