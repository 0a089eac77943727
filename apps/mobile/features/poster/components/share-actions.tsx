import { LIMITS } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { showErrorToast } from '@/components/toast';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useServices } from '@/services/context';
import { usePosterActions } from '../hooks/use-poster-actions';
import { getExportSize } from '../rules/geometry';
import type { SavedPoster } from '../rules/poster';

type GalleryStatus = 'idle' | 'saving' | 'saved' | 'denied' | 'failed';

export function ShareActions({ poster, uri }: { poster: SavedPoster; uri: string }): ReactElement {
    const { t } = useTranslation(['poster', 'common']);
    const { gallery, haptics, systemSettings } = useServices();
    const { sharePoster } = usePosterActions(poster.id);
    const isLargeText = useIsLargeText();
    const navigation = useNavigation();
    const [galleryStatus, setGalleryStatus] = useState<GalleryStatus>('idle');
    const isSaved = galleryStatus === 'saved';

    async function saveToGallery(): Promise<void> {
        setGalleryStatus('saving');
        const status = await gallery.saveImage(uri).catch((): GalleryStatus => 'failed');
        if (status === 'saved') haptics.playSuccess();
        setGalleryStatus(status);
    }

    function openSettings(): void {
        setGalleryStatus('idle');
        systemSettings.openSettings().catch(showErrorToast);
    }

    function composePost(): void {
        navigation.navigate('ComposePost', {
            itemIds: poster.itemIds.slice(0, LIMITS.postTagCount),
            photo: { uri, ...getExportSize(poster.size) },
        });
    }

    return (
        <View style={styles.actions}>
            {galleryStatus === 'denied' && (
                <Notice
                    icon="lock-closed-outline"
                    message={t('result.galleryDenied')}
                    action={{ label: t('common:openSettings'), onPress: openSettings }}
                />
            )}
            {galleryStatus === 'failed' && (
                <Notice isError icon="alert-circle" message={t('result.saveFailed')} />
            )}
            <Button
                icon="share-outline"
                label={t('result.share')}
                onPress={() => sharePoster(uri)}
            />
            <View aria-live="polite" style={[styles.row, isLargeText && styles.wrappingRow]}>
                <Button
                    variant="secondary"
                    icon={isSaved ? 'checkmark-circle' : 'download-outline'}
                    label={t(isSaved ? 'result.savedToGallery' : 'result.saveToGallery')}
                    isLoading={galleryStatus === 'saving'}
                    onPress={saveToGallery}
                    style={styles.button}
                />
                <Button
                    variant="secondary"
                    label={t('result.postToFeed')}
                    onPress={composePost}
                    style={styles.button}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: 10 },
    row: { flexDirection: 'row', gap: 10 },
    wrappingRow: { flexWrap: 'wrap' },
    button: { flexGrow: 1, flexShrink: 1 },
});
