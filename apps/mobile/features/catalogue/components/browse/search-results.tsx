import type { Brand, Item, Series } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ListGroupCell } from '@/components/list-group';
import { SectionTitle } from '@/components/section-title';
import { Text } from '@/components/text';
import { useBottomInset } from '@/components/use-bottom-inset';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useScrollReset } from '@/lib/use-scroll-reset';
import { SCREEN_MARGIN } from '@/theme';
import { getBrand, useCatalogueSearch, useCatalogueStatus } from '../../data';
import { ItemRow } from '../item-row';
import { OwnershipToggle } from '../ownership-toggle';
import { SeriesRow } from '../series-row';
import { BrandRow } from './brand-row';
import { RowsSkeleton } from './rows-skeleton';

type Result =
    | { type: 'brand'; entity: Brand }
    | { type: 'series'; entity: Series }
    | { type: 'item'; entity: Item };

export function SearchResults({ query }: { query: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const { brands, series, items, itemMatchCount } = useCatalogueSearch(query);
    const listRef = useScrollReset<Result>(query);
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    const results = useMemo(
        () => [
            ...brands.map((entity): Result => ({ type: 'brand', entity })),
            ...series.map((entity): Result => ({ type: 'series', entity })),
            ...items.map((entity): Result => ({ type: 'item', entity })),
        ],
        [brands, series, items]
    );

    return (
        <FlashList
            ref={listRef}
            data={results}
            keyExtractor={(result) => result.entity.id}
            getItemType={(result) => result.type}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            ListEmptyComponent={<NoResults query={query} />}
            ListFooterComponent={
                itemMatchCount > items.length ? (
                    <Text
                        variant="footnote"
                        color="mutedForeground"
                        isCentered
                        style={styles.footer}
                    >
                        {t('search.truncated', { shown: items.length, total: itemMatchCount })}
                    </Text>
                ) : null
            }
            renderItem={({ item: result, index }) => {
                const isFirst = results[index - 1]?.type !== result.type;
                return (
                    <View style={styles.inset}>
                        {isFirst && <SectionTitle>{t(`sections.${result.type}`)}</SectionTitle>}
                        <ListGroupCell
                            isFirst={isFirst}
                            isLast={results[index + 1]?.type !== result.type}
                        >
                            <ResultRow {...result} />
                        </ListGroupCell>
                    </View>
                );
            }}
        />
    );
}

function ResultRow({ type, entity }: Result): ReactElement {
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

function NoResults({ query }: { query: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const status = useCatalogueStatus();
    if (status === 'loading') return <RowsSkeleton />;
    return (
        <EmptyState
            icon="search-outline"
            title={t('search.noResults', { query: query.trim() })}
            message={status === 'ready' ? t('search.noResultsHint') : t('search.incomplete')}
            isInline
        />
    );
}

const styles = StyleSheet.create({
    inset: { marginHorizontal: SCREEN_MARGIN },
    footer: { padding: SCREEN_MARGIN },
    itemResult: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
    toggleRow: { flexDirection: 'row' },
    itemRow: { flex: 1, paddingRight: 4 },
});
