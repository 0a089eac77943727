import type { Item } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useRequireSignIn } from '@/features/auth';
import { markItemsOwned } from '@/features/ownership';
import type { Selection } from '@/lib/use-selection';
import { markItemsWanted } from './mark-items-wanted';

type SelectionBarProps = { items: readonly Item[]; selection: Selection };

/** The actions of multi-select, over the `items` that the filter shows. */
export function SelectionBar({ items, selection }: SelectionBarProps): ReactElement {
    const { t } = useTranslation(['catalogue', 'common']);
    const navigation = useNavigation();
    const requireSignIn = useRequireSignIn();
    const allItemIds = items.map((item) => item.id);
    const itemIds = allItemIds.filter((itemId) => selection.selectedIds?.has(itemId));
    const isEmpty = itemIds.length === 0;
    const isAllSelected = !isEmpty && itemIds.length === items.length;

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
        <BottomBar style={styles.bar}>
            <View style={styles.row}>
                <IconButton
                    icon="close"
                    label={t('common:cancel')}
                    background="inset"
                    onPress={selection.endSelection}
                />
                <Text variant="headline" isCompact aria-live="polite" style={styles.flexible}>
                    {t('common:selectedCount', { count: itemIds.length })}
                </Text>
                <Button
                    variant="link"
                    size="small"
                    label={isAllSelected ? t('common:deselectAll') : t('common:selectAll')}
                    onPress={() => selection.selectIds(isAllSelected ? [] : allItemIds)}
                />
            </View>
            <View style={[styles.row, styles.wrapping]}>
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
            </View>
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingTop: 6 },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
    wrapping: { flexWrap: 'wrap' },
    flexible: { flex: 1 },
    button: { flexGrow: 1 },
});
