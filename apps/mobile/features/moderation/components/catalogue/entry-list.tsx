import type { Series } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { ListGroupCell } from '@/components/list-group';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { useBottomInset } from '@/components/use-bottom-inset';
import { BrandLogo, ItemRow, SeriesCover, useBrand } from '@/features/catalogue';
import { RADIUS, SCREEN_MARGIN } from '@/theme';
import { type Entry, isItem, isSeries } from '../../rules/entries';

const IMAGE_HEIGHT = 54;

type RowProps = Pick<ListRowProps, 'onPress' | 'trailing' | 'role' | 'aria-checked'>;

export function useSeriesSummary({ brandId, releaseYear, itemCount, secretCount }: Series): string {
    const { t } = useTranslation('moderation');
    const parts = [
        useBrand(brandId)?.name,
        releaseYear,
        t('item.count', { count: itemCount + secretCount }),
    ];
    return parts.filter(Boolean).join(' · ');
}

function SeriesRow({ series, ...props }: RowProps & { series: Series }): ReactElement {
    return (
        <ListRow
            title={series.name}
            titleVariant="bodyStrong"
            subtitle={useSeriesSummary(series)}
            leading={<SeriesCover series={series} style={styles.cover} />}
            {...props}
        />
    );
}

function EntryRow({ entry, ...props }: RowProps & { entry: Entry }): ReactElement {
    const { t } = useTranslation('moderation');
    if (isItem(entry)) return <ItemRow item={entry} {...props} />;
    if (isSeries(entry)) return <SeriesRow series={entry} {...props} />;
    return (
        <ListRow
            title={entry.name}
            titleVariant="bodyStrong"
            subtitle={t('series.count', { count: entry.seriesCount })}
            leading={<BrandLogo brand={entry} size={IMAGE_HEIGHT} />}
            {...props}
        />
    );
}

type EntryListProps<Value> = {
    /** An empty list is shown as a search without results. */
    entries: readonly Value[];
    getRowProps: (entry: Value) => RowProps;
};

export function EntryList<Value extends Entry>({
    entries,
    getRowProps,
}: EntryListProps<Value>): ReactElement {
    const { t } = useTranslation('moderation');
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    if (entries.length === 0)
        return (
            <EmptyState
                icon="search"
                title={t('search.emptyTitle')}
                message={t('search.emptyMessage')}
            />
        );
    return (
        <List
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item: entry, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === entries.length - 1}>
                    <EntryRow entry={entry} {...getRowProps(entry)} />
                </ListGroupCell>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        />
    );
}

const styles = StyleSheet.create({
    cover: { width: IMAGE_HEIGHT, height: IMAGE_HEIGHT, borderRadius: RADIUS.field },
});
