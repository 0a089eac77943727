import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { showToast } from '@/components/toast';
import { editOwnership } from '@/features/ownership';
import { useServices } from '@/services/context';
import type { SpreadsheetFile } from '../hooks/use-pick-spreadsheet';
import { DownloadGate } from './download-gate';
import { MappingStep } from './mapping-step';
import { PickStep } from './pick-step';
import { PreviewStep } from './preview-step';

type ImportResult = ReturnType<typeof editOwnership>;

export type ImportState =
    | { step: 'pick' }
    | { step: 'mapping' | 'preview'; file: SpreadsheetFile }
    | { step: 'done'; file: SpreadsheetFile; result: ImportResult };

type ImportStepsProps = { state: ImportState; onChange: (state: ImportState) => void };

export function ImportSteps({ state, onChange }: ImportStepsProps): ReactElement {
    const { haptics } = useServices();
    switch (state.step) {
        case 'pick':
            return <PickStep onPicked={(file) => onChange({ step: 'mapping', file })} />;
        case 'mapping':
            return (
                <MappingStep
                    file={state.file}
                    onChange={(file) => onChange({ step: 'mapping', file })}
                    onContinue={() => onChange({ step: 'preview', file: state.file })}
                />
            );
        case 'preview':
            return (
                <DownloadGate>
                    <PreviewStep
                        file={state.file}
                        onChange={(file) => onChange({ step: 'preview', file })}
                        onConfirm={(edits) => {
                            const result = editOwnership(edits, { isImport: true });
                            haptics.playSuccess();
                            onChange({ step: 'done', file: state.file, result });
                        }}
                    />
                </DownloadGate>
            );
        case 'done':
            return (
                <DoneStep
                    result={state.result}
                    onUndone={() => onChange({ step: 'mapping', file: state.file })}
                />
            );
    }
}

function DoneStep({
    result,
    onUndone,
}: {
    result: ImportResult;
    onUndone: () => void;
}): ReactElement {
    const { t } = useTranslation(['spreadsheet', 'common']);
    const navigation = useNavigation();

    function undoImport(): void {
        result.undo();
        showToast(t('done.undone'), { icon: 'arrow-undo' });
        onUndone();
    }

    return (
        <EmptyState
            title={t('done.heading', { count: result.changedCount })}
            message={t('done.message')}
            action={{
                label: t('done.openCollection'),
                onPress: () => navigation.navigate('Home', { screen: 'Collection' }, { pop: true }),
            }}
            secondaryAction={{ label: t('common:undo'), onPress: undoImport }}
        />
    );
}
