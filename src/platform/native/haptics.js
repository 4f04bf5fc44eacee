import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
};

export const haptics = {
  /** @param {'selection' | 'impact' | 'success'} kind */
  playFeedback(kind) {
    HapticFeedback.trigger(FEEDBACK_TYPES[kind]);
  },
};
