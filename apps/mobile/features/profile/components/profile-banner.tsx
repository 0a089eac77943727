import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RemoteImage } from '@/components/remote-image';
import { mixColors, useTheme } from '@/theme';

const HEIGHT_BELOW_STATUS_BAR = 108;
const BLUR_RADIUS = 40;

export function useBannerHeight(): number {
    return useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
}

/** The top of a profile: the avatar blurred, or a gradient without one. */
export function ProfileBanner({ avatarUrl }: { avatarUrl: string | null }): ReactElement {
    const { colors } = useTheme();
    const scrim = colord(colors.canvas);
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
                    {/* Keeps the status bar readable on any avatar. */}
                    <LinearGradient
                        colors={[scrim.alpha(0.5).toHex(), scrim.alpha(0).toHex()]}
                        locations={[0, 0.6]}
                        style={StyleSheet.absoluteFill}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { overflow: 'hidden' },
    // A blur fades at the edges of its image, so these lie outside the banner.
    image: { marginTop: -2 * BLUR_RADIUS, marginHorizontal: -2 * BLUR_RADIUS, aspectRatio: 1 },
});
