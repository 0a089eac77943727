import { Appearance } from 'react-native';
import type { SystemAppearance } from '../types';

export const systemAppearance: SystemAppearance = {
    setColorScheme(scheme: 'light' | 'dark' | 'system'): void {
        Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
    },
};
