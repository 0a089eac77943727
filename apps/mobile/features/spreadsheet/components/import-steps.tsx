import type { ReactElement } from 'react';
import { editOwnership } from '@/features/ownership';
import { useServices } from '@/services/context';
import type { SpreadsheetFile } from '../hooks/use-pick-spreadsheet';
import { DoneStep, type ImportResult } from './done-step';
import { DownloadGate } from './download-gate';
import { MappingStep } from './mapping-step';
import { PickStep } from './pick-step';
import { PreviewStep } from './preview-step';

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
