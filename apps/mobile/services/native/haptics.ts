import {
    ImpactFeedbackStyle,
    impactAsync,
    NotificationFeedbackType,
    notificationAsync,
} from 'expo-haptics';
import type { Haptics } from '../types';

/** Feedback is optional: an action does not fail because the phone cannot vibrate. */
function ignoreError(): void {}

export const haptics: Haptics = {
    playImpact(): void {
        impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
    },

    playSuccess(): void {
        notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
    },
};
