import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { CompactTextContext } from '@/components/compact-text-context';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useBottomInset } from '@/components/use-bottom-inset';
import type { Size } from '@/services/types';
import { ColorSchemeContext, SCREEN_MARGIN } from '@/theme';
import { usePosterActions } from '../hooks/use-poster-actions';
import { usePosterFile } from '../hooks/use-poster-file';
import { getExportSize } from '../rules/geometry';
import type { SavedPoster } from '../rules/poster';
import { PosterImage } from './poster-image';
import { ShareActions } from './share-actions';

const MAX_ZOOM_SCALE = 4;

function ZoomablePoster({ poster, uri }: { poster: SavedPoster; uri: string }): ReactElement {
    const [area, setArea] = useState<Size | null>(null);
    return (
        <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.imageArea}>
            {area && (
                <View style={StyleSheet.absoluteFill}>
                    <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
                        <PosterImage
                            poster={poster}
                            uri={uri}
                            bounds={{
                                width: area.width - 2 * SCREEN_MARGIN,
                                height: area.height - SCREEN_MARGIN,
                            }}
                            isFullResolution
                        />
                    </ResumableZoom>
                </View>
            )}
        </View>
    );
}

type PosterViewerProps = { poster: SavedPoster; headerAction: ReactNode; notice?: ReactNode };

/** A finished poster on a dark screen, with the ways to share it. */
export function PosterViewer({ poster, headerAction, notice }: PosterViewerProps): ReactElement {
    const { t } = useTranslation('poster');
    const uri = usePosterFile(poster.filePath);
    const { editAction } = usePosterActions(poster.id);
    const paddingBottom = Math.max(useBottomInset(), SCREEN_MARGIN);
    const { width, height } = getExportSize(poster.size);
    return (
        <ColorSchemeContext value="dark">
            <Screen>
                <Header title={t('result.title')}>{headerAction}</Header>
                {uri === null && (
                    <EmptyState
                        icon="image-outline"
                        title={t('saved.missingTitle')}
                        message={t('saved.missingMessage')}
                        action={editAction}
                    />
                )}
                {uri && (
                    <>
                        <ZoomablePoster poster={poster} uri={uri} />
                        <ScrollView
                            alwaysBounceVertical={false}
                            style={styles.footer}
                            contentContainerStyle={[styles.footerContent, { paddingBottom }]}
                        >
                            <CompactTextContext value>
                                <Text variant="footnote" color="mutedForeground" isCentered>
                                    {`${t('pieceCount', { count: poster.itemIds.length })} · ${width} × ${height}`}
                                </Text>
                                {notice}
                                <ShareActions poster={poster} uri={uri} />
                            </CompactTextContext>
                        </ScrollView>
                    </>
                )}
            </Screen>
        </ColorSchemeContext>
    );
}

const styles = StyleSheet.create({
    imageArea: { flex: 1, minHeight: 160, overflow: 'hidden' },
    footer: { flexGrow: 0 },
    footerContent: { gap: 14, paddingHorizontal: SCREEN_MARGIN },
});
