import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useRequireSignIn } from '@/features/auth';
import {
    getDuplicateCount,
    getOwnership,
    setQuantity,
    toggleOwned,
    useOwnership,
} from '@/features/ownership';
import { useServices } from '@/services/context';

export function QuantityRow({ itemId }: { itemId: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const { haptics } = useServices();
    const requireSignIn = useRequireSignIn();
    const ownership = useOwnership(itemId);
    const spareCount = getDuplicateCount(ownership);

    function changeQuantity(difference: number): void {
        haptics.playImpact();
        const { quantity } = getOwnership(itemId);
        // Marking keeps a quantity that a visitor's account turns out to have after sign-in.
        if (quantity === 0) requireSignIn(() => toggleOwned(itemId, true));
        else setQuantity(itemId, quantity + difference);
    }

    return (
        <ListRow
            title={t('item.quantity')}
            titleVariant="bodyStrong"
            subtitle={
                spareCount > 0 ? t('item.spareCount', { count: spareCount }) : t('item.noSpares')
            }
            trailing={
                <View style={styles.stepper}>
                    <IconButton
                        icon="remove"
                        label={t('item.decrease')}
                        background="inset"
                        disabled={ownership.quantity === 0}
                        onPress={() => changeQuantity(-1)}
                    />
                    <Text
                        testID="item-quantity"
                        variant="headline"
                        aria-live="polite"
                        isCentered
                        isCompact
                        isTabular
                        style={styles.quantity}
                    >
                        {ownership.quantity}
                    </Text>
                    <IconButton
                        icon="add"
                        label={t('item.increase')}
                        background="inset"
                        disabled={ownership.quantity === LIMITS.quantity}
                        onPress={() => changeQuantity(1)}
                    />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    quantity: { minWidth: 38 },
});
