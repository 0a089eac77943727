import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ItemImage } from '@/features/catalogue';
import { useServices } from '@/services/context';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import type { PosterPiece } from '../rules/pieces';

export const DRAG_DELAY_MS = 200;

type PieceTileProps = {
    piece: PosterPiece;
    onPress: (piece: PosterPiece) => void;
    onRemove: (piece: PosterPiece) => void;
};

export function PieceTile({ piece, onPress, onRemove }: PieceTileProps): ReactElement {
    const { t } = useTranslation('poster');
    const { haptics } = useServices();
    const styles = useStyles();
    const { name } = piece.item;
    return (
        <View>
            <Touchable
                aria-label={t('pieces.move', { name })}
                onPress={() => onPress(piece)}
                delayLongPress={DRAG_DELAY_MS}
                onLongPress={() => haptics.playImpact()}
                style={styles.card}
            >
                <ItemImage item={piece.item} style={styles.image} />
                <Text variant="captionStrong" isCentered isCompact numberOfLines={1}>
                    {name}
                </Text>
            </Touchable>
            <Touchable
                aria-label={t('pieces.remove', { name })}
                onPress={() => onRemove(piece)}
                style={styles.removeButton}
            >
                <View style={styles.removeMark}>
                    <Icon name="close" size={15} color="overlayForeground" />
                </View>
            </Touchable>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        gap: 6,
        padding: 5,
        paddingBottom: 8,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    image: { aspectRatio: 1, borderRadius: RADIUS.field, pointerEvents: 'none' },
    removeButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        padding: 10,
    },
    removeMark: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.overlay,
    },
}));
