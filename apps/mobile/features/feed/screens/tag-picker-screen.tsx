import { LIMITS } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SCREEN_MARGIN } from '@/theme';
import { TagCandidates } from '../components/compose/tag-candidates';
import { useDraftStore } from '../draft/store';

export function TagPickerScreen(): ReactElement {
    const { t } = useTranslation(['feed', 'common']);
    const navigation = useNavigation();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query.trim());
    const tagCount = useDraftStore((draft) => draft.tags.length);
    return (
        <Screen>
            <Header
                title={
                    tagCount > 0
                        ? t('tags.count', { count: tagCount, max: LIMITS.postTagCount })
                        : t('tags.title')
                }
            >
                <Button size="small" label={t('common:done')} onPress={() => navigation.goBack()} />
            </Header>
            <SearchField
                autoFocus
                value={query}
                onChangeText={setQuery}
                placeholder={t('tags.search')}
                style={styles.search}
            />
            <TagCandidates query={deferredQuery} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: SCREEN_MARGIN, marginTop: 4, marginBottom: 12 },
});
