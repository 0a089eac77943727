import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { ListGroupCell } from '@/components/list-group';
import { SCREEN_MARGIN } from '@/theme';
import type { Choices, ImportPlan } from '../rules/import-plan';
import type { ImportRow } from '../rules/match-rows';
import { AmbiguousRow, ChangeRow, UnmatchedRow } from './preview-rows';
import type { PreviewTab } from './preview-tabs';

type PreviewEntry = ImportPlan[PreviewTab][number];

type PreviewListProps = {
    plan: ImportPlan;
    tab: PreviewTab;
    choices: Choices;
    onOpenRow: (row: ImportRow) => void;
};

export function PreviewList({ plan, tab, choices, onOpenRow }: PreviewListProps): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const entries: PreviewEntry[] = plan[tab];

    function renderEntry(entry: PreviewEntry): ReactElement {
        if ('after' in entry) return <ChangeRow {...entry} />;
        if ('reason' in entry) return <UnmatchedRow {...entry} />;
        return <AmbiguousRow row={entry} choices={choices} onPress={() => onOpenRow(entry)} />;
    }

    return (
        <List
            key={tab}
            data={entries}
            contentContainerStyle={styles.content}
            ListEmptyComponent={
                <EmptyState isInline icon="checkmark" title={t(`emptyTabs.${tab}`)} />
            }
            renderItem={({ item, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === entries.length - 1}>
                    {renderEntry(item)}
                </ListGroupCell>
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
