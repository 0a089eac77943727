import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { BackButton, HEADER_HEIGHT } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SCREEN_MARGIN } from '@/theme';
import { SearchResults } from '../components/browse/search-results';

export function SearchScreen(): ReactElement {
    const { t } = useTranslation('catalogue');
    const [query, setQuery] = useState('');
    return (
        <Screen>
            <View style={styles.bar}>
                <BackButton />
                <SearchField
                    autoFocus
                    value={query}
                    onChangeText={setQuery}
                    placeholder={t('search.shortPlaceholder')}
                    style={styles.search}
                />
            </View>
            {query.trim() === '' ? (
                <EmptyState
                    icon="search-outline"
                    title={t('search.title')}
                    message={t('search.message')}
                    isInline
                />
            ) : (
                <SearchResults query={query} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: HEADER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: SCREEN_MARGIN,
    },
    search: { flex: 1 },
});
