import type { Brand } from '@boxling/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { ListGroupCell } from '@/components/list-group';
import { SectionTitle } from '@/components/section-title';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';
import { SCREEN_MARGIN } from '@/theme';
import { useBrands } from '../../hooks/use-resources';
import { LoadFailure } from '../load-failure';
import { AlmostThere } from './almost-there';
import { BrandRow } from './brand-row';
import { RowsSkeleton } from './rows-skeleton';

export function BrandList(): ReactElement {
    const { t } = useTranslation('catalogue');
    const { data: brands, status, refresh } = useBrands();
    const refreshProps = usePullToRefresh(refresh);
    const listRef = useRef<FlashListRef<Brand>>(null);
    useScrollToTop(listRef);

    if (status !== 'loading' && status !== 'ready')
        return <LoadFailure status={status} onRetry={refresh} />;
    if (status === 'ready' && brands.length === 0) {
        return (
            <EmptyState
                title={t('emptyCatalogue.title')}
                message={t('emptyCatalogue.message')}
                action={{ label: t('emptyCatalogue.action'), onPress: refresh }}
            />
        );
    }
    return (
        <List
            ref={listRef}
            data={brands}
            keyExtractor={(brand) => brand.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <>
                    <AlmostThere />
                    <SectionTitle style={styles.inset}>{t('sections.brand')}</SectionTitle>
                </>
            }
            ListEmptyComponent={RowsSkeleton}
            renderItem={({ item: brand, index }) => (
                <ListGroupCell
                    isFirst={index === 0}
                    isLast={index === brands.length - 1}
                    style={styles.inset}
                >
                    <BrandRow brand={brand} />
                </ListGroupCell>
            )}
            {...refreshProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SCREEN_MARGIN },
    inset: { marginHorizontal: SCREEN_MARGIN },
});
