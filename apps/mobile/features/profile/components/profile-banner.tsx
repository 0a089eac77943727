import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RemoteImage } from '@/components/remote-image';
import { createThemedStyles, mixColors, useTheme } from '@/theme';

const HEIGHT_BELOW_STATUS_BAR = 108;
const BLUR_RADIUS = 40;

export function useBannerHeight(): number {
    return useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
}

/** The top of a profile: the avatar blurred, or a gradient without one. */
export function ProfileBanner({ avatarUrl }: { avatarUrl: string | null }): ReactElement {
    const { colors } = useTheme();
    const styles = useStyles();
    const height = useBannerHeight();
    return (
        <View style={[styles.banner, { height }]}>
            <LinearGradient
                colors={[colors.accentBackground, mixColors(colors.canvas, colors.wishlist, 0.2)]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={StyleSheet.absoluteFill}
            />
            {avatarUrl && (
                <>
                    <RemoteImage
                        url={avatarUrl}
                        blurRadius={BLUR_RADIUS}
                        fallback={false}
                        style={styles.image}
                    />
                    <View style={styles.scrim} />
                </>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    banner: { overflow: 'hidden' },
    // A blur fades at the edges of its image, so these lie outside the banner.
    image: { position: 'absolute', inset: -2 * BLUR_RADIUS },
    // Keeps the status bar readable on any avatar.
    scrim: { position: 'absolute', inset: 0, opacity: 0.3, backgroundColor: colors.canvas },
}));
