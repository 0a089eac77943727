import type { Item } from '@boxling/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { SelectionMark } from '@/components/selection-mark';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { retryChange, useOwnership } from '@/features/ownership';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import { type TileSelectionProps, useTilePressProps } from '../../hooks/use-tile-press-props';
import { ItemImage } from '../item-image';
import { OwnershipToggle } from '../ownership-toggle';
import { QuantityBadge } from '../quantity-badge';
import { RarityBadge } from '../rarity-badge';

export const TILE_MARGIN = 4;

type ItemTileProps = TileSelectionProps & {
    item: Item;
    mutesUnowned: boolean;
};

export const ItemTile = memo(function ItemTile({
    item,
    mutesUnowned,
    isSelected,
    onSelect,
}: ItemTileProps): ReactElement {
    const { t } = useTranslation(['catalogue', 'common']);
    const pressProps = useTilePressProps(item.id, { isSelected, onSelect });
    const styles = useStyles();
    const { status, quantity, syncState } = useOwnership(item.id);
    const isSelecting = isSelected !== undefined;

    return (
        <View style={styles.tile}>
            <Touchable
                {...pressProps}
                aria-label={item.isSecret ? `${item.name}, ${t('secret')}` : item.name}
                style={styles.body}
            >
                <View>
                    <ItemImage
                        item={item}
                        isMuted={mutesUnowned && status !== 'owned'}
                        style={styles.image}
                    />
                    <RarityBadge item={item} style={styles.rarity} />
                    <QuantityBadge quantity={quantity} />
                </View>
                <View style={styles.caption}>
                    <Text variant="footnoteStrong" isCentered numberOfLines={3} style={styles.name}>
                        {item.name}
                    </Text>
                </View>
                {isSelecting && (
                    <View style={styles.controls}>
                        <SelectionMark isSelected={isSelected} />
                    </View>
                )}
            </Touchable>
            {!isSelecting && (
                <View style={styles.controls}>
                    <OwnershipToggle item={item} status="owned" style={styles.toggle} />
                    <OwnershipToggle item={item} status="wanted" style={styles.toggle} />
                </View>
            )}
            {syncState === 'failed' && !isSelecting && (
                <Touchable
                    aria-label={t('retrySync', { name: item.name })}
                    onPress={() => retryChange(item.id)}
                    style={styles.retry}
                >
                    <Badge label={t('common:retry')} icon="alert-circle" tone="destructive" />
                </Touchable>
            )}
            {isSelected && <View style={styles.outline} />}
        </View>
    );
});

const useStyles = createThemedStyles((colors) => ({
    tile: {
        flexGrow: 1,
        margin: TILE_MARGIN,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    body: { flexGrow: 1 },
    image: { width: '100%', aspectRatio: 0.88, paddingTop: 16 },
    rarity: { position: 'absolute', top: 5, left: 5, maxWidth: '92%' },
    caption: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingTop: 8,
        paddingHorizontal: 3,
        marginBottom: -4,
    },
    name: { fontSize: 12, lineHeight: 15, letterSpacing: -0.2 },
    controls: {
        height: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
    toggle: { flex: 1 },
    retry: {
        position: 'absolute',
        top: '32%',
        left: 0,
        right: 0,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    outline: {
        position: 'absolute',
        inset: 0,
        borderRadius: RADIUS.card,
        borderWidth: 2,
        borderColor: colors.foreground,
        pointerEvents: 'none',
    },
}));
