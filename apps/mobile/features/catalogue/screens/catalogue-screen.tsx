import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/badge';
import { TabHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { useBackButton } from '@/components/use-back-button';
import { useIsOnline } from '@/lib/connectivity';
import { SCREEN_MARGIN } from '@/theme';
import { BrandList } from '../components/browse/brand-list';
import { SearchResults } from '../components/browse/search-results';

export function CatalogueScreen(): ReactElement {
    const { t } = useTranslation(['catalogue', 'common']);
    const isOnline = useIsOnline();
    const isFocused = useIsFocused();
    const [query, setQuery] = useState('');
    useBackButton(isFocused && query !== '', () => setQuery(''));
    return (
        <Screen>
            <TabHeader title={t('common:tabs.catalogue')}>
                {!isOnline && (
                    <Badge icon="cloud-offline-outline" label={t('common:offline.title')} />
                )}
            </TabHeader>
            <SearchField
                value={query}
                onChangeText={setQuery}
                placeholder={t('search.placeholder')}
                style={styles.search}
            />
            {query.trim() === '' ? <BrandList /> : <SearchResults query={query} />}
        </Screen>
    );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 } });
