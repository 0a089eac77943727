import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { moveEntry } from '@/lib/move-entry';
import { useServices } from '@/services/context';
import { createThemedStyles, RADIUS } from '@/theme';
import { removeDraftPhoto } from '../../draft/photos';
import { useDraftStore } from '../../draft/store';
import type { DraftPhoto } from '../../rules/draft';

const WINDOW_HEIGHT_FRACTION = 0.33;

type PhotoPreviewProps = { photos: DraftPhoto[]; photo: DraftPhoto };

/** One photo of the draft, uncropped, with the controls that move and remove it. */
export function PhotoPreview({ photos, photo }: PhotoPreviewProps): ReactElement {
    const { t } = useTranslation('feed');
    const styles = useStyles();
    const { files } = useServices();
    const { height } = useWindowDimensions();
    const index = photos.indexOf(photo);
    const source = { uri: photo.uri };

    function moveToIndex(targetIndex: number): void {
        useDraftStore.setState({ photos: moveEntry(photos, photo, targetIndex) });
    }

    return (
        <View style={[styles.frame, { height: height * WINDOW_HEIGHT_FRACTION }]}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Image source={source} blurRadius={30} style={styles.backdrop} />
                <Image source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
            </View>
            <IconButton
                icon="trash-outline"
                label={t('compose.removePhoto')}
                color="overlayForeground"
                background="overlay"
                onPress={() => removeDraftPhoto(files, photo.id)}
                style={styles.remove}
            />
            {photos.length > 1 && (
                <>
                    <Badge
                        tone="overlay"
                        label={index === 0 ? t('compose.cover') : `${index + 1} / ${photos.length}`}
                        style={styles.position}
                    />
                    <View style={styles.moveControls}>
                        <IconButton
                            icon="arrow-back"
                            label={t('compose.moveEarlier')}
                            color="overlayForeground"
                            background="none"
                            disabled={index === 0}
                            onPress={() => moveToIndex(index - 1)}
                        />
                        <Text
                            aria-hidden
                            variant="footnoteStrong"
                            color="overlayForeground"
                            isCompact
                        >
                            {t('compose.move')}
                        </Text>
                        <IconButton
                            icon="arrow-forward"
                            label={t('compose.moveLater')}
                            color="overlayForeground"
                            background="none"
                            disabled={index === photos.length - 1}
                            onPress={() => moveToIndex(index + 1)}
                        />
                    </View>
                </>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    frame: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.separator },
    backdrop: { flex: 1, transform: [{ scale: 1.4 }] },
    position: { position: 'absolute', top: 12, left: 12 },
    remove: { position: 'absolute', top: 6, right: 6 },
    moveControls: {
        position: 'absolute',
        bottom: 8,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.overlay,
    },
}));
