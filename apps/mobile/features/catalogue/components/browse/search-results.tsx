import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { ListGroupCell } from '@/components/list-group';
import { SectionTitle } from '@/components/section-title';
import { Text } from '@/components/text';
import { useBottomInset } from '@/components/use-bottom-inset';
import { useScrollReset } from '@/lib/use-scroll-reset';
import { SCREEN_MARGIN } from '@/theme';
import { useCatalogueSearch, useCatalogueStatus } from '../../hooks/use-catalogue';
import { type Result, ResultRow } from './result-row';
import { RowsSkeleton } from './rows-skeleton';

/** The series shown until their section is expanded, so that matching items stay in view. */
const COLLAPSED_SERIES_COUNT = 3;

export function SearchResults({ query }: { query: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const { queryText, brands, series, items, itemMatchCount } = useCatalogueSearch(query);
    const listRef = useScrollReset<Result>(queryText);
    // The window does not resize for the keyboard, and Android dismisses it on a drag only if the
    // list can scroll.
    const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
    const paddingBottom = Math.max(useBottomInset(), keyboardHeight) + SCREEN_MARGIN;
    const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
    const shownSeriesCount = expandedQuery === queryText ? series.length : COLLAPSED_SERIES_COUNT;
    const hiddenSeriesCount = series.length - shownSeriesCount;
    const results = useMemo(
        () => [
            ...brands.map((entity): Result => ({ type: 'brand', entity })),
            ...series
                .slice(0, shownSeriesCount)
                .map((entity): Result => ({ type: 'series', entity })),
            ...items.map((entity): Result => ({ type: 'item', entity })),
        ],
        [brands, series, shownSeriesCount, items]
    );

    return (
        <List
            ref={listRef}
            data={results}
            keyExtractor={(result) => result.entity.id}
            getItemType={(result) => result.type}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            ListEmptyComponent={<NoResults query={queryText} />}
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
                const isLast = results[index + 1]?.type !== result.type;
                return (
                    <View style={styles.inset}>
                        {isFirst && <SectionTitle>{t(`sections.${result.type}`)}</SectionTitle>}
                        <ListGroupCell isFirst={isFirst} isLast={isLast}>
                            <ResultRow {...result} />
                        </ListGroupCell>
                        {isLast && result.type === 'series' && hiddenSeriesCount > 0 && (
                            <Button
                                variant="link"
                                size="small"
                                label={t('showMore', { count: hiddenSeriesCount })}
                                onPress={() => setExpandedQuery(queryText)}
                            />
                        )}
                    </View>
                );
            }}
        />
    );
}

/** `query` is empty until the first search has ended. */
function NoResults({ query }: { query: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const status = useCatalogueStatus();
    if (status === 'loading' || query === '') return <RowsSkeleton />;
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
});
