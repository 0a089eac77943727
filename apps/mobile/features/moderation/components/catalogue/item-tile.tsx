import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { ItemImage, RarityBadge } from '@/features/catalogue';
import { createThemedStyles, RADIUS } from '@/theme';

export const TILE_COLUMN_COUNT = 3;
export const TILE_GAP = 8;

type ItemTileProps = Pick<TouchableProps, 'onPress' | 'onLongPress' | 'delayLongPress'> & {
    item: Item;
    index: number;
};

export function ItemTile({ item, index, ...props }: ItemTileProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable aria-label={`${index + 1}. ${item.name}`} style={styles.tile} {...props}>
            <View>
                <ItemImage item={item} style={styles.image} />
                <Badge label={String(index + 1)} size="small" style={styles.number} />
                {item.isSecret && <RarityBadge item={item} style={styles.rarity} />}
            </View>
            <View style={styles.caption}>
                <Text variant="footnoteStrong" isCentered isCompact numberOfLines={2}>
                    {item.name}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    tile: {
        flexGrow: 1,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    image: { aspectRatio: 1 },
    number: { position: 'absolute', top: 6, left: 6 },
    rarity: { position: 'absolute', bottom: 6, alignSelf: 'center' },
    caption: { flexGrow: 1, minHeight: 44, justifyContent: 'center', padding: 4 },
}));
