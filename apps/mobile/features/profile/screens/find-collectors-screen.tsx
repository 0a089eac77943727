import { handlePrefixSchema } from '@boxling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SCREEN_MARGIN } from '@/theme';
import { CollectorList } from '../components/collector-list';
import { FollowButton } from '../components/follow-button';
import { useProfileList } from '../hooks/use-profile-list';

const SEARCH_DELAY_MS = 200;

export function FindCollectorsScreen(): ReactElement {
    const { t } = useTranslation('profile');
    const [text, setText] = useState('');
    const [searchText] = useDebounce(text.trim(), SEARCH_DELAY_MS);
    return (
        <Screen>
            <Header title={t('find.title')} />
            <SearchField
                autoFocus
                value={text}
                onChangeText={setText}
                placeholder={t('find.placeholder')}
                style={styles.search}
            />
            <SearchResults searchText={searchText} />
        </Screen>
    );
}

function SearchResults({ searchText }: { searchText: string }): ReactElement {
    const { t } = useTranslation('profile');
    if (searchText === '' || searchText === '@') {
        return (
            <EmptyState
                isInline
                icon="at-outline"
                title={t('find.promptTitle')}
                message={t('find.promptMessage')}
            />
        );
    }
    const handlePrefix = handlePrefixSchema.safeParse(searchText);
    return handlePrefix.success ? <Matches handlePrefix={handlePrefix.data} /> : <NoMatches />;
}

function Matches({ handlePrefix }: { handlePrefix: string }): ReactElement {
    const query = useProfileList(`/users?handle=${handlePrefix}`);
    return <CollectorList query={query} RowAction={FollowButton} emptyState={<NoMatches />} />;
}

function NoMatches(): ReactElement {
    const { t } = useTranslation('profile');
    return (
        <EmptyState
            isInline
            icon="search-outline"
            title={t('find.emptyTitle')}
            message={t('find.emptyMessage')}
        />
    );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 } });
