import type { Item } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { SelectionToolbar } from '@/components/selection-toolbar';
import { useRequireSignIn } from '@/features/auth';
import { markItemsOwned, markItemsWanted } from '@/features/ownership';
import type { Selection } from '@/lib/use-selection';

type SelectionBarProps = { items: readonly Item[]; selection: Selection };

/** The actions of multi-select, over the `items` that the filter shows. */
export function SelectionBar({ items, selection }: SelectionBarProps): ReactElement {
    const { t } = useTranslation('catalogue');
    const navigation = useNavigation();
    const requireSignIn = useRequireSignIn();
    const allItemIds = items.map((item) => item.id);
    const itemIds = allItemIds.filter((itemId) => selection.selectedIds?.has(itemId));
    const isEmpty = itemIds.length === 0;

    function markSelection(markItems: (itemIds: string[]) => void): void {
        requireSignIn(() => {
            markItems(itemIds);
            selection.endSelection();
        });
    }

    function openPosterBuilder(): void {
        navigation.navigate('PosterBuilder', { source: { kind: 'items', itemIds } });
    }

    return (
        <SelectionToolbar selection={selection} allIds={allItemIds} selectedCount={itemIds.length}>
            <Button
                size="small"
                variant="accent"
                label={t('series.markOwned')}
                disabled={isEmpty}
                onPress={() => markSelection(markItemsOwned)}
                style={styles.button}
            />
            <Button
                size="small"
                variant="secondary"
                icon="heart-outline"
                label={t('item.wanted.off')}
                disabled={isEmpty}
                onPress={() => markSelection(markItemsWanted)}
                style={styles.button}
            />
            <Button
                size="small"
                label={t('makePoster')}
                disabled={isEmpty}
                onPress={() => requireSignIn(openPosterBuilder)}
                style={styles.button}
            />
        </SelectionToolbar>
    );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
