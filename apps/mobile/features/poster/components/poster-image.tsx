import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/logo';
import type { Size } from '@/services/types';
import { useTheme } from '@/theme';
import { fitPosterSize } from '../rules/geometry';
import { POSTER_PALETTES } from '../rules/palettes';
import type { SavedPoster } from '../rules/poster';

type PosterImageProps = {
    poster: SavedPoster;
    /** The result of `usePosterFile`. */
    uri: string | null | undefined;
    bounds: Size;
    /** Decodes every pixel, for zooming. Otherwise the image is decoded at the displayed size. */
    isFullResolution?: boolean;
};

export function PosterImage({
    poster,
    uri,
    bounds,
    isFullResolution = false,
}: PosterImageProps): ReactElement {
    const { colors } = useTheme();
    const palette = POSTER_PALETTES[poster.background];
    const size = fitPosterSize(poster.size, bounds);
    return (
        <View
            style={[
                styles.frame,
                size,
                { backgroundColor: palette.background, boxShadow: `0 0 0 1px ${colors.separator}` },
            ]}
        >
            {uri === null && (
                <Logo size={size.width / 3} color={palette.accent} faceColor={palette.background} />
            )}
            {uri && (
                <Image
                    source={{ uri }}
                    alt={poster.title}
                    recyclingKey={uri}
                    // A cached copy would outlive the deletion of the poster.
                    cachePolicy="none"
                    allowDownscaling={!isFullResolution}
                    enforceEarlyResizing={!isFullResolution}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: 6 },
});
