import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { RADIUS } from '@/theme';
import { useSeries } from '../hooks/use-catalogue';
import { ItemImage } from './item-image';

type ItemRowProps = Omit<ListRowProps, 'title' | 'leading'> & { item: Item };

/** An item outside its series: thumbnail, name and series name. */
export function ItemRow({ item, ...props }: ItemRowProps): ReactElement {
    const series = useSeries(item.seriesId);
    return (
        <ListRow
            title={item.name}
            titleVariant="bodyStrong"
            subtitle={series?.name}
            leading={<ItemImage item={item} style={styles.image} />}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ image: { width: 54, height: 54, borderRadius: RADIUS.field } });
