import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { OwnershipToggle } from '@/features/catalogue';
import { markItemsOwned, retryChange } from '@/features/ownership';
import { useServices } from '@/services/context';
import { MIN_TOUCH_SIZE } from '@/theme';
import type { CollectionView } from '../rules/rows';

const ICON_SIZE = 20;

type TileActionProps = { item: Item; view: CollectionView; hasFailed: boolean };

/** The one-tap action in a tile's corner: retry a failed change, want it, or mark it owned. */
export function TileAction({ item, view, hasFailed }: TileActionProps): ReactElement | null {
    const { t } = useTranslation(['collection', 'catalogue']);
    const { haptics } = useServices();

    if (hasFailed) {
        return (
            <Touchable
                aria-label={t('catalogue:retrySync', { name: item.name })}
                onPress={() => retryChange(item.id)}
                style={styles.corner}
            >
                <Icon name="refresh-circle" size={ICON_SIZE + 4} color="destructive" />
            </Touchable>
        );
    }
    if (view === 'missing') {
        return (
            <OwnershipToggle
                item={item}
                status="wanted"
                iconSize={ICON_SIZE}
                style={styles.corner}
            />
        );
    }
    if (view !== 'wanted') return null;
    return (
        <Touchable
            aria-label={t('markItemOwned', { name: item.name })}
            onPress={() => {
                haptics.playImpact();
                // The tile leaves the list, so this uses the bulk action for its Undo.
                markItemsOwned([item.id]);
            }}
            style={styles.corner}
        >
            <Icon name="checkmark-circle-outline" size={ICON_SIZE} color="mutedForeground" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    corner: {
        position: 'absolute',
        top: -8,
        right: -8,
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
