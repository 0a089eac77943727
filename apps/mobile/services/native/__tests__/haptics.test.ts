import { impactAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => {}),
}));

test('playImpact plays a light impact', () => {
    haptics.playImpact();

    expect(impactAsync).toHaveBeenCalledWith('light');
});
