import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { SelectionToolbar } from '@/components/selection-toolbar';
import type { TrackedSeries } from '@/features/catalogue';
import { markItemsOwned, removeWantedItems } from '@/features/ownership';
import type { Selection } from '@/lib/use-selection';
import { type CollectionView, listViewItemIds } from '../rules/rows';

type SelectionActionsProps = {
    trackedSeries: readonly TrackedSeries[];
    view: CollectionView;
    selection: Selection;
};

export function SelectionActions({
    trackedSeries,
    view,
    selection,
}: SelectionActionsProps): ReactElement {
    const { t } = useTranslation(['collection', 'catalogue']);
    const navigation = useNavigation();
    const allIds = useMemo(() => listViewItemIds(trackedSeries, view), [trackedSeries, view]);
    const itemIds = allIds.filter((itemId) => selection.selectedIds?.has(itemId));
    const buttonProps = {
        size: 'small',
        disabled: itemIds.length === 0,
        style: styles.button,
    } as const;

    function editSelection(editItems: (itemIds: string[]) => void): void {
        editItems(itemIds);
        selection.endSelection();
    }

    function openPosterBuilder(): void {
        const kind = view === 'spares' ? 'items' : view;
        navigation.navigate('PosterBuilder', { source: { kind, itemIds } });
    }

    return (
        <SelectionToolbar selection={selection} allIds={allIds} selectedCount={itemIds.length}>
            {view === 'wanted' && (
                <Button
                    variant="secondary"
                    label={t('remove')}
                    onPress={() => editSelection(removeWantedItems)}
                    {...buttonProps}
                />
            )}
            {(view === 'wanted' || view === 'missing') && (
                <Button
                    variant="accent"
                    label={t('catalogue:series.markOwned')}
                    onPress={() => editSelection(markItemsOwned)}
                    {...buttonProps}
                />
            )}
            <Button
                label={t('catalogue:makePoster')}
                onPress={openPosterBuilder}
                {...buttonProps}
            />
        </SelectionToolbar>
    );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
