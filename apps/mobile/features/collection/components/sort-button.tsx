import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showActionSheet } from '@/components/action-sheet';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { TRACKED_SORT_ORDERS } from '@/features/catalogue';
import { MIN_TOUCH_SIZE } from '@/theme';
import type { Segment } from '../rules/rows';
import { setSortOrder, useSortOrder } from '../store';

export function SortButton({ segment }: { segment: Segment }): ReactElement {
    const { t } = useTranslation('collection');
    const currentOrder = useSortOrder(segment);
    const orderLabel = t(`sort.${currentOrder}`);

    function showSortOrders(): void {
        showActionSheet({
            title: t('sort.title'),
            actions: TRACKED_SORT_ORDERS.map((order) => ({
                label: t(`sort.${order}`),
                isSelected: order === currentOrder,
                onPress: () => setSortOrder(segment, order),
            })),
        });
    }

    return (
        <Touchable
            aria-label={`${t('sort.title')}: ${orderLabel}`}
            onPress={showSortOrders}
            style={styles.button}
        >
            <Text variant="footnoteStrong" isCompact>
                {orderLabel}
            </Text>
            <Icon name="chevron-down" size={15} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
});
