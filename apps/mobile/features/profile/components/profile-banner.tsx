import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme';
import { useAvatarHue } from '../hooks/use-avatar-hue';
import { computeBannerColors } from '../rules/banner-colors';

const HEIGHT_BELOW_STATUS_BAR = 108;
const DEFAULT_HUE = 240;

export function useBannerHeight(): number {
    return useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
}

/** The top of a profile: a gradient in the main colour of the avatar. */
export function ProfileBanner({ avatarUrl }: { avatarUrl: string | null }): ReactElement {
    const { colors, scheme } = useTheme();
    const { hue, isLoading } = useAvatarHue(avatarUrl);
    const height = useBannerHeight();
    return (
        <View style={{ height, backgroundColor: colors.separator }}>
            {!isLoading && (
                <LinearGradient
                    colors={computeBannerColors(hue ?? DEFAULT_HUE, scheme)}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 1 }}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}
