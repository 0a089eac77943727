import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/header';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { useBackButton } from '@/components/use-back-button';
import { type SearchResults, useCatalogueSearch } from '@/features/catalogue';
import { SCREEN_MARGIN } from '@/theme';
import type { Entry, EntryKind } from '../../rules/entries';
import { EntryList } from './entry-list';

const RESULT_KEYS = { brand: 'brands', series: 'series', item: 'items' } as const satisfies Record<
    EntryKind,
    keyof SearchResults
>;

type EntryPickerProps = {
    kind: EntryKind;
    /** Listed until the moderator searches the whole catalogue. */
    suggestions: readonly Entry[];
    selectedId?: string;
    excludedId?: string;
    onSelect: (entry: Entry) => void;
    onClose: () => void;
};

/** Replaces a form while the moderator chooses a brand, series or item for it. */
export function EntryPicker({
    kind,
    suggestions,
    selectedId,
    excludedId,
    onSelect,
    onClose,
}: EntryPickerProps): ReactElement {
    const { t } = useTranslation('moderation');
    const [query, setQuery] = useState('');
    const results = useCatalogueSearch(query)[RESULT_KEYS[kind]];
    const entries: readonly Entry[] = query.trim() ? results : suggestions;
    useBackButton(true, onClose);

    return (
        <Screen>
            <Header title={t(`${kind}.pickTitle`)} onBack={onClose} />
            <View style={styles.controls}>
                <Text color="mutedForeground" isCompact>
                    {t(`${kind}.pickMessage`)}
                </Text>
                <SearchField
                    value={query}
                    onChangeText={setQuery}
                    placeholder={t(`${kind}.search`)}
                />
            </View>
            <EntryList
                entries={entries.filter(({ id }) => id !== excludedId)}
                getRowProps={(entry) => ({
                    role: 'radio',
                    'aria-checked': entry.id === selectedId,
                    trailing:
                        entry.id === selectedId ? <Icon name="checkmark" color="accent" /> : null,
                    onPress(): void {
                        onClose();
                        onSelect(entry);
                    },
                })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    controls: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
