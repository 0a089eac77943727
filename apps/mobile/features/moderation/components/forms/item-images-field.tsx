import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type SheetAction, showActionSheet } from '@/components/action-sheet';
import { Badge } from '@/components/badge';
import { RemoteImage } from '@/components/remote-image';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSeriesTint } from '@/features/catalogue';
import { moveEntry } from '@/lib/move-entry';
import { RADIUS } from '@/theme';
import { useImagePicker } from '../../hooks/use-image-picker';
import { type DraftImage, getDraftUri } from '../../rules/forms';
import { AddImagePrompt } from './add-image-prompt';

const CROP_SIZE = { width: 1200, height: 1200 };

type ItemImagesFieldProps = {
    seriesId: string;
    value: DraftImage[];
    onChange: (value: DraftImage[]) => void;
};

export function ItemImagesField({ seriesId, value, onChange }: ItemImagesFieldProps): ReactElement {
    const { t } = useTranslation('moderation');
    const backgroundColor = useSeriesTint(seriesId);
    const { listSources } = useImagePicker((images) => onChange([...value, ...images]));
    const freeCount = LIMITS.itemImageCount - value.length;

    function openImageMenu(image: DraftImage): void {
        const promotion: SheetAction = {
            label: t('images.makeMain'),
            icon: 'star-outline',
            onPress: () => onChange(moveEntry(value, image, 0)),
        };
        const removal: SheetAction = {
            label: t('images.remove'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange(value.filter((other) => other !== image)),
        };
        showActionSheet({ actions: image === value[0] ? [removal] : [promotion, removal] });
    }

    return (
        <View style={styles.field}>
            <View style={styles.grid}>
                {value.map((image, index) => (
                    <Touchable
                        key={getDraftUri(image)}
                        aria-label={t('images.position', { position: index + 1 })}
                        onPress={() => openImageMenu(image)}
                        style={styles.cell}
                    >
                        <RemoteImage
                            url={getDraftUri(image)}
                            contentFit="contain"
                            style={[styles.image, { backgroundColor }]}
                        />
                        {index === 0 && (
                            <Badge
                                label={t('images.main')}
                                size="small"
                                tone="solid"
                                style={styles.badge}
                            />
                        )}
                    </Touchable>
                ))}
                {freeCount > 0 && (
                    <Touchable
                        aria-label={t('images.add')}
                        onPress={() =>
                            showActionSheet({
                                title: t('images.add'),
                                actions: listSources(CROP_SIZE, freeCount),
                            })
                        }
                        style={styles.cell}
                    >
                        <AddImagePrompt label={t('images.add')} />
                    </Touchable>
                )}
            </View>
            <Text variant="footnote" color="mutedForeground">
                {t('images.hint', { max: LIMITS.itemImageCount })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 10 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
    cell: { width: '33.33%', aspectRatio: 1, padding: 4 },
    image: { flex: 1, borderRadius: RADIUS.card },
    badge: { position: 'absolute', top: 10, left: 10 },
});
