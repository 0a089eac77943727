import { getSizedImageUrl, type MediaSize } from '@boxling/contract';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsOnline } from '@/lib/connectivity';
import { Icon } from './icon';

type RemoteImageProps = Pick<ImageProps, 'contentFit' | 'blurRadius'> & {
    /** An image URL of the API. */
    url: string | null | undefined;
    size?: MediaSize;
    /** Shown when `url` is absent or cannot be loaded. */
    fallback?: ReactNode;
    style?: StyleProp<ViewStyle>;
};

/** A decorative, disk-cached image. Its thumbnail shows until a large image has loaded. */
export function RemoteImage({
    url,
    size = 'thumbnail',
    contentFit = 'cover',
    blurRadius,
    fallback,
    style,
}: RemoteImageProps): ReactElement {
    const isOnline = useIsOnline();
    // Failures are scoped to a connectivity state, so that a reconnect loads the image again.
    const [failures, setFailures] = useState<{ isOnline: boolean; uris: string[] }>({
        isOnline,
        uris: [],
    });
    const failedUris = failures.isOnline === isOnline ? failures.uris : [];
    const thumbnailUri = url ? getSizedImageUrl(url, 'thumbnail') : undefined;
    const uri = [url && getSizedImageUrl(url, size), thumbnailUri].find(
        (candidateUri) => candidateUri && !failedUris.includes(candidateUri)
    );

    return (
        <View aria-hidden style={[styles.frame, style]}>
            {uri ? (
                <Image
                    source={{ uri }}
                    placeholder={uri === thumbnailUri ? undefined : { uri: thumbnailUri }}
                    contentFit={contentFit}
                    placeholderContentFit={contentFit}
                    blurRadius={blurRadius}
                    recyclingKey={uri}
                    cachePolicy="memory-disk"
                    onError={() => setFailures({ isOnline, uris: [...failedUris, uri] })}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                (fallback ?? <Icon name="image-outline" size={24} color="mutedForeground" />)
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
