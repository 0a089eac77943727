import type { Brand, Item, Series } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/components/use-is-large-text';
import { getBrand } from '../../store';
import { ItemRow } from '../item-row';
import { OwnershipToggle } from '../ownership-toggle';
import { SeriesRow } from '../series-row';
import { BrandRow } from './brand-row';

export type Result =
    | { type: 'brand'; entity: Brand }
    | { type: 'series'; entity: Series }
    | { type: 'item'; entity: Item };

export function ResultRow({ type, entity }: Result): ReactElement {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    if (type === 'brand') return <BrandRow brand={entity} />;
    if (type === 'series') {
        return (
            <SeriesRow
                series={entity}
                detail={getBrand(entity.brandId)?.name}
                onPress={() => navigation.navigate('Series', { seriesId: entity.id })}
            />
        );
    }
    return (
        <View style={styles.itemResult}>
            <ItemRow
                item={entity}
                trailing={null}
                onPress={() => navigation.navigate('Item', { itemId: entity.id })}
                style={styles.itemRow}
            />
            <View style={!isLargeText && styles.toggleRow}>
                <OwnershipToggle item={entity} status="owned" />
                <OwnershipToggle item={entity} status="wanted" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    itemResult: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
    toggleRow: { flexDirection: 'row' },
    itemRow: { flex: 1, paddingRight: 4 },
});
