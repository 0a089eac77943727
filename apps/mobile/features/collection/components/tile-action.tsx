import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { OwnershipToggle } from '@/features/catalogue';
import { markItemsOwned, retryChange } from '@/features/ownership';
import { useServices } from '@/services/context';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import type { CollectionView } from '../rules/rows';

type TileActionProps = { item: Item; view: CollectionView; hasFailed: boolean };

/** The one-tap action in a tile's corner: retry a failed change, want it, or mark it owned. */
export function TileAction(props: TileActionProps): ReactElement | null {
    const styles = useStyles();
    if (!props.hasFailed && props.view !== 'missing' && props.view !== 'wanted') return null;
    return (
        <View style={styles.corner}>
            <View style={styles.backing} />
            <TileControl {...props} />
        </View>
    );
}

function TileControl({ item, view, hasFailed }: TileActionProps): ReactElement {
    const { t } = useTranslation(['collection', 'catalogue']);
    const { haptics } = useServices();
    const styles = useStyles();

    if (hasFailed) {
        return (
            <Touchable
                aria-label={t('catalogue:retrySync', { name: item.name })}
                onPress={() => retryChange(item.id)}
                style={styles.control}
            >
                <Icon name="refresh-circle" size={26} color="destructive" />
            </Touchable>
        );
    }
    if (view === 'missing') return <OwnershipToggle item={item} status="wanted" iconSize={16} />;
    return (
        <Touchable
            aria-label={t('markItemOwned', { name: item.name })}
            onPress={() => {
                haptics.playImpact();
                // The tile leaves the list, so this uses the bulk action for its Undo.
                markItemsOwned([item.id]);
            }}
            style={styles.control}
        >
            <Icon name="add" size={18} color="accent" />
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    corner: { position: 'absolute', top: -8, right: -8 },
    // Keeps the icon legible on an opaque product photo.
    backing: {
        position: 'absolute',
        inset: 10,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.card,
    },
    control: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
