import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { Haptic } from '../AppDependencies';

const FEEDBACK_TYPES: Record<Haptic, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export function triggerHaptic(haptic: Haptic): void {
  trigger(FEEDBACK_TYPES[haptic]);
}
