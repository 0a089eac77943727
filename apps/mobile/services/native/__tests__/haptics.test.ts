import { Platform } from 'react-native';
import { haptics } from '../haptics';

const mockPlayEffect = jest.fn(async (_effect: string) => {});

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: (effect: string) => mockPlayEffect(effect),
    notificationAsync: (effect: string) => mockPlayEffect(effect),
    performAndroidHapticsAsync: (effect: string) => mockPlayEffect(effect),
}));

test.each([
    ['playImpact', { ios: 'light', android: 'virtual-key' }],
    ['playSuccess', { ios: 'success', android: 'confirm' }],
] as const)("%s plays the platform's own effect", (method, effects) => {
    haptics[method]();

    expect(mockPlayEffect).toHaveBeenLastCalledWith(Platform.select(effects));
});
