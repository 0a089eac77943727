import { LIMITS } from '@boxling/contract';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { showActionSheet } from '@/components/action-sheet';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, MOTION, RADIUS, useTheme } from '@/theme';
import { useDraftStore } from '../../draft/store';
import type { PhotoImport } from '../../hooks/use-photo-import';
import { PhotoPreview } from './photo-preview';
import { PhotoPrompt } from './photo-prompt';

const REORDER_TRANSITION = LinearTransition.duration(MOTION.shortMs);

type PhotoEditorProps = { photoImport: PhotoImport };

/** The draft's photos: a preview of the selected one above a row of thumbnails. */
export function PhotoEditor({ photoImport }: PhotoEditorProps): ReactElement {
    const { t } = useTranslation('feed');
    const styles = useStyles();
    const photos = useDraftStore((draft) => draft.photos);
    const [selectedId, setSelectedId] = useState<string>();
    const selectedPhoto = photos.find(({ id }) => id === selectedId) ?? photos[0];
    // Storing the fallback keeps that photo selected when it moves.
    if (selectedPhoto?.id !== selectedId) setSelectedId(selectedPhoto?.id);
    if (!selectedPhoto) return <PhotoPrompt photoImport={photoImport} />;

    return (
        <View>
            <PhotoPreview photos={photos} photo={selectedPhoto} />
            <View style={styles.strip}>
                {photos.map((photo, index) => (
                    <Animated.View key={photo.id} layout={REORDER_TRANSITION} style={styles.slot}>
                        <Touchable
                            role="radio"
                            aria-label={t('compose.photoPosition', {
                                position: index + 1,
                                total: photos.length,
                            })}
                            aria-checked={photo === selectedPhoto}
                            onPress={() => setSelectedId(photo.id)}
                            style={[styles.tile, photo === selectedPhoto && styles.selectedTile]}
                        >
                            <Image source={{ uri: photo.uri }} style={styles.tileContent} />
                        </Touchable>
                    </Animated.View>
                ))}
                {photos.length < LIMITS.postPhotoCount && (
                    <AddPhotoTile photoImport={photoImport} />
                )}
            </View>
        </View>
    );
}

function AddPhotoTile({
    photoImport: { pendingCount, pickImages },
}: PhotoEditorProps): ReactElement {
    const { t } = useTranslation('feed');
    const { colors } = useTheme();
    const styles = useStyles();

    function chooseSource(): void {
        showActionSheet({
            title: t('compose.addPhotos'),
            actions: [
                {
                    label: t('compose.gallery'),
                    icon: 'images-outline',
                    onPress: () => pickImages('gallery'),
                },
                {
                    label: t('compose.camera'),
                    icon: 'camera-outline',
                    onPress: () => pickImages('camera'),
                },
            ],
        });
    }

    return (
        <View style={styles.slot}>
            <Touchable
                aria-label={t('compose.addPhotos')}
                disabled={pendingCount > 0}
                onPress={chooseSource}
                style={styles.tile}
            >
                <View style={[styles.tileContent, styles.addContent]}>
                    {pendingCount > 0 ? (
                        <ActivityIndicator color={colors.foreground} />
                    ) : (
                        <Icon name="add" size={24} />
                    )}
                </View>
            </Touchable>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    strip: { flexDirection: 'row', marginTop: 8 },
    slot: { width: `${100 / LIMITS.postPhotoCount}%`, aspectRatio: 1 },
    tile: {
        flex: 1,
        padding: 2,
        borderRadius: RADIUS.field + 2,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    selectedTile: { borderColor: colors.foreground },
    tileContent: { flex: 1, borderRadius: RADIUS.field - 2, backgroundColor: colors.separator },
    addContent: { alignItems: 'center', justifyContent: 'center' },
}));
