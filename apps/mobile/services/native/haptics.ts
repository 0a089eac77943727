import {
    AndroidHaptics,
    ImpactFeedbackStyle,
    impactAsync,
    NotificationFeedbackType,
    notificationAsync,
    performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../types';

/** Feedback is optional: an action does not fail because the phone lacks an effect. */
function ignoreError(): void {}

const iosHaptics: Haptics = {
    playImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};

/** Unlike `impactAsync`, these follow the system's touch feedback setting and need no permission. */
const androidHaptics: Haptics = {
    playImpact: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(ignoreError),
    playSuccess: () => performAndroidHapticsAsync(AndroidHaptics.Confirm).catch(ignoreError),
};

export const haptics: Haptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
