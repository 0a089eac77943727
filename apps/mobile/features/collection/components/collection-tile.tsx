import type { Item } from '@boxling/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { SelectionMark } from '@/components/selection-mark';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import {
    ItemImage,
    QuantityBadge,
    type TileSelectionProps,
    useTilePressProps,
} from '@/features/catalogue';
import { useOwnership } from '@/features/ownership';
import { createThemedStyles, RADIUS } from '@/theme';
import type { CollectionView } from '../rules/rows';
import { TileActions } from './tile-actions';

type CollectionTileProps = TileSelectionProps & {
    item: Item;
    view: CollectionView;
    width: number;
};

export const CollectionTile = memo(function CollectionTile({
    item,
    view,
    width,
    isSelected,
    onSelect,
}: CollectionTileProps): ReactElement {
    const { t } = useTranslation(['collection', 'catalogue']);
    const pressProps = useTilePressProps(item.id, { isSelected, onSelect });
    const styles = useStyles();
    const { quantity, syncState } = useOwnership(item.id);
    const isSelecting = isSelected !== undefined;
    const labelParts = [
        item.name,
        item.isSecret && t('catalogue:secret'),
        quantity > 0 && t('copyCount', { count: quantity }),
    ];

    return (
        <View style={{ width }}>
            <Touchable
                {...pressProps}
                aria-label={labelParts.filter(Boolean).join(', ')}
                style={styles.body}
            >
                <View>
                    <ItemImage item={item} style={styles.image} />
                    {item.isSecret && (
                        <View style={styles.secretMark}>
                            <Icon name="sparkles" size={12} color="secretForeground" />
                        </View>
                    )}
                    <QuantityBadge quantity={quantity} />
                    {isSelected && <View style={styles.outline} />}
                    {isSelecting && (
                        <SelectionMark isSelected={isSelected} style={styles.selectionMark} />
                    )}
                </View>
                <Text variant="captionStrong" isCentered numberOfLines={3}>
                    {item.name}
                </Text>
            </Touchable>
            {!isSelecting && (
                <TileActions
                    imageSize={width}
                    item={item}
                    view={view}
                    hasFailed={syncState === 'failed'}
                />
            )}
        </View>
    );
});

const useStyles = createThemedStyles((colors) => ({
    body: { gap: 5 },
    image: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.field },
    secretMark: {
        position: 'absolute',
        top: 4,
        left: 4,
        padding: 4,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.secretBackground,
    },
    selectionMark: { position: 'absolute', top: 4, right: 4 },
    outline: {
        position: 'absolute',
        inset: 0,
        borderRadius: RADIUS.field,
        borderWidth: 2,
        borderColor: colors.foreground,
    },
}));
