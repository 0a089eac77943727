import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { SearchField } from '@/components/search-field';
import { useBrands, useCatalogueSearch } from '@/features/catalogue';
import { SCREEN_MARGIN } from '@/theme';
import { useOpenEntry } from '../../hooks/use-open-entry';
import { EntryList } from './entry-list';
import { ResourceView } from './resource-view';

export function CataloguePane(): ReactElement {
    const { t } = useTranslation('moderation');
    const navigation = useNavigation();
    const openEntry = useOpenEntry();
    const [query, setQuery] = useState('');
    const { brands, series, items } = useCatalogueSearch(query);
    const allBrands = useBrands();

    return (
        <>
            <SearchField
                value={query}
                onChangeText={setQuery}
                placeholder={t('search.placeholder')}
                style={styles.search}
            />
            <ResourceView
                resource={allBrands}
                emptyState={
                    <EmptyState title={t('brand.emptyTitle')} message={t('brand.emptyMessage')} />
                }
            >
                <EntryList
                    entries={query.trim() ? [...brands, ...series, ...items] : allBrands.data}
                    getRowProps={(entry) => ({ onPress: () => openEntry(entry) })}
                />
            </ResourceView>
            <BottomBar>
                <Button
                    icon="add"
                    label={t('brand.new')}
                    onPress={() => navigation.navigate('EditBrand', {})}
                    style={styles.action}
                />
            </BottomBar>
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 },
    action: { flex: 1 },
});
