import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Selection } from '@/lib/use-selection';
import { BottomBar } from './bottom-bar';
import { Button } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useToastsAtTop } from './toast';
import { useBackButton } from './use-back-button';

type SelectionToolbarProps = {
    selection: Selection;
    /** The ids that "Select all" selects. */
    allIds: readonly string[];
    selectedCount: number;
    /** The buttons that act on the selection. */
    children: ReactNode;
};

/** The bottom bar of multi-select: Cancel, the count, Select all, and a row of actions. */
export function SelectionToolbar({
    selection,
    allIds,
    selectedCount,
    children,
}: SelectionToolbarProps): ReactElement {
    const { t } = useTranslation();
    const isAllSelected = selectedCount > 0 && selectedCount === allIds.length;
    const isFocused = useIsFocused();
    useBackButton(isFocused, selection.endSelection);
    useToastsAtTop(isFocused);
    return (
        <BottomBar style={styles.bar}>
            <View style={styles.row}>
                <IconButton
                    icon="close"
                    label={t('cancel')}
                    background="inset"
                    onPress={selection.endSelection}
                />
                <Text variant="headline" isCompact aria-live="polite" style={styles.count}>
                    {t('selectedCount', { count: selectedCount })}
                </Text>
                <Button
                    variant="link"
                    size="small"
                    label={isAllSelected ? t('deselectAll') : t('selectAll')}
                    onPress={() => selection.selectIds(isAllSelected ? [] : allIds)}
                />
            </View>
            <View style={[styles.row, styles.wrapping]}>{children}</View>
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingTop: 6 },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
    wrapping: { flexWrap: 'wrap' },
    count: { flex: 1 },
});
