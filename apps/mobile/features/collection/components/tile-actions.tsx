import type { Item } from '@boxling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { OwnershipToggle } from '@/features/catalogue';
import { markItemOwned, retryChange } from '@/features/ownership';
import { useServices } from '@/services/context';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import { TILE_GAP } from '../hooks/use-grid-layout';
import type { CollectionView } from '../rules/rows';

type TileActionsProps = { item: Item; view: CollectionView; hasFailed: boolean; imageSize: number };

/** The one-tap actions on a tile's image: retry or want at the top, mark owned at the bottom. */
export function TileActions({ item, view, hasFailed, imageSize }: TileActionsProps): ReactElement {
    const { t } = useTranslation(['collection', 'catalogue']);
    const { haptics } = useServices();
    const styles = useStyles();

    function markOwned(): void {
        haptics.playImpact();
        markItemOwned(item);
    }

    return (
        <>
            {hasFailed && (
                <Corner top={-TILE_GAP}>
                    <Touchable
                        aria-label={t('catalogue:retrySync', { name: item.name })}
                        onPress={() => retryChange(item.id)}
                        style={styles.control}
                    >
                        <Icon name="refresh-circle" size={26} color="destructive" />
                    </Touchable>
                </Corner>
            )}
            {!hasFailed && view === 'missing' && (
                <Corner top={-TILE_GAP}>
                    <OwnershipToggle item={item} status="wanted" iconSize={16} />
                </Corner>
            )}
            {(view === 'missing' || view === 'wanted') && (
                <Corner top={imageSize + TILE_GAP - MIN_TOUCH_SIZE}>
                    <Touchable
                        aria-label={t('markItemOwned', { name: item.name })}
                        onPress={markOwned}
                        style={styles.control}
                    >
                        <Icon name="add" size={18} color="accent" />
                    </Touchable>
                </Corner>
            )}
        </>
    );
}

function Corner({ top, children }: { top: number; children: ReactNode }): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.corner, { top }]}>
            <View style={styles.backing} />
            {children}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    corner: { position: 'absolute', right: -TILE_GAP },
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
