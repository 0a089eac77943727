import type { Item } from '@boxling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnershipEdit } from '@/features/ownership';
import { useImportPlan } from '../hooks/use-import-plan';
import type { SpreadsheetFile } from '../hooks/use-pick-spreadsheet';
import { findChosenItem, isRowLeftOut, isRowUndecided } from '../rules/import-plan';
import type { ImportRow } from '../rules/match-rows';
import { ChoiceSheet } from './choice-sheet';
import { PreviewList } from './preview-list';
import { PREVIEW_TABS, PreviewTabs } from './preview-tabs';
import { StepAction } from './step-action';

type PreviewStepProps = {
    file: SpreadsheetFile;
    onChange: (file: SpreadsheetFile) => void;
    onConfirm: (edits: OwnershipEdit[]) => void;
};

export function PreviewStep({ file, onChange, onConfirm }: PreviewStepProps): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const { choices } = file;
    const plan = useImportPlan(file, choices);
    const [tab, setTab] = useState(PREVIEW_TABS.find((name) => plan[name].length > 0) ?? 'added');
    // The row stays set while the sheet animates out.
    const [sheet, setSheet] = useState<{ row: ImportRow; isOpen: boolean }>();
    const changes = [...plan.added, ...plan.changed];
    const undecidedCount = plan.ambiguous.filter((row) => isRowUndecided(row, choices)).length;
    const counts = {
        added: plan.added.length,
        changed: plan.changed.length,
        ambiguous: undecidedCount,
        skipped: plan.skipped.length,
    };

    function chooseItem({ lineNumber }: ImportRow, item: Item | null): void {
        onChange({ ...file, choices: new Map(choices).set(lineNumber, item?.id ?? null) });
    }

    function getHint(): string {
        if (undecidedCount > 0) return t('preview.undecided', { count: undecidedCount });
        const hasOmittedRows =
            plan.skipped.length > 0 || plan.ambiguous.some((row) => isRowLeftOut(row, choices));
        const isUpToDate = changes.length === 0 && !hasOmittedRows;
        return t(isUpToDate ? 'preview.upToDate' : 'preview.hint');
    }

    return (
        <>
            <PreviewTabs counts={counts} value={tab} onChange={setTab} />
            <PreviewList
                plan={plan}
                tab={tab}
                choices={choices}
                onOpenRow={(row) => setSheet({ row, isOpen: true })}
            />
            <StepAction
                label={
                    changes.length > 0
                        ? t('preview.submit', { count: changes.length })
                        : t('preview.nothing')
                }
                hint={getHint()}
                disabled={changes.length === 0}
                onPress={() =>
                    onConfirm(changes.map(({ item, after }) => ({ itemId: item.id, ...after })))
                }
            />
            {sheet && (
                <ChoiceSheet
                    key={sheet.row.lineNumber}
                    {...sheet}
                    chosenItem={findChosenItem(sheet.row, choices)}
                    onChoose={(item) => chooseItem(sheet.row, item)}
                    onClose={() => setSheet({ ...sheet, isOpen: false })}
                />
            )}
        </>
    );
}
