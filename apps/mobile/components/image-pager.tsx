import type { ImageContentFit } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';
import { Badge } from './badge';
import { ImageViewer } from './image-viewer';
import { RemoteImage } from './remote-image';
import { Touchable } from './touchable';

type ImagePagerProps = {
    urls: string[];
    /** What the images show, for a screen reader. */
    label: string;
    width: number;
    height: number;
    indicator: 'dots' | 'counter';
    contentFit?: ImageContentFit;
    /** Shown for an image that cannot be loaded. */
    fallback?: ReactNode;
    pageStyle?: StyleProp<ViewStyle>;
    imageStyle?: StyleProp<ViewStyle>;
};

/** Pages through images; a tap opens them full screen. In a recycled list cell, give it a `key`. */
export function ImagePager({
    urls,
    label,
    width,
    height,
    indicator,
    contentFit,
    fallback,
    pageStyle,
    imageStyle,
}: ImagePagerProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const [pageIndex, setPageIndex] = useState(0);
    const [viewerIndex, setViewerIndex] = useState<number | null>(null);
    const hasPages = urls.length > 1;
    return (
        <View style={{ width, height }}>
            <ScrollView
                horizontal
                pagingEnabled
                scrollEnabled={hasPages}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                onScroll={(event) =>
                    setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
                }
            >
                {urls.map((url, index) => (
                    <Touchable
                        key={url}
                        aria-label={t('imagePosition', {
                            label,
                            position: index + 1,
                            total: urls.length,
                        })}
                        onPress={() => setViewerIndex(index)}
                        style={[{ width, height }, pageStyle]}
                    >
                        {Math.abs(index - pageIndex) <= 1 && (
                            <RemoteImage
                                url={url}
                                size="large"
                                contentFit={contentFit}
                                fallback={fallback}
                                style={[styles.image, imageStyle]}
                            />
                        )}
                    </Touchable>
                ))}
            </ScrollView>
            {hasPages && indicator === 'counter' && (
                <Badge
                    tone="overlay"
                    label={`${pageIndex + 1} / ${urls.length}`}
                    style={styles.counter}
                />
            )}
            {hasPages && indicator === 'dots' && (
                <View style={[styles.dots, contentFit !== 'contain' && styles.dotsBacking]}>
                    {urls.map((url, index) => (
                        <View
                            key={url}
                            style={[styles.dot, index !== pageIndex && styles.inactiveDot]}
                        />
                    ))}
                </View>
            )}
            {viewerIndex !== null && (
                <ImageViewer
                    urls={urls}
                    initialIndex={viewerIndex}
                    onClose={() => setViewerIndex(null)}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    image: { flex: 1 },
    counter: { position: 'absolute', top: 12, right: 12, pointerEvents: 'none' },
    dots: {
        position: 'absolute',
        bottom: 16,
        alignSelf: 'center',
        flexDirection: 'row',
        gap: 6,
        pointerEvents: 'none',
    },
    dotsBacking: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: colors.card },
    dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.foreground },
    inactiveDot: { opacity: 0.25 },
}));
