import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useServices } from '@/services/context';
import { showFailureToast } from '../hooks/use-poster-actions';
import { type PosterInput, usePosterDraft } from '../hooks/use-poster-draft';
import { getItemIds } from '../rules/pieces';
import { BuilderForm } from './builder-form';
import { PieceEditor } from './piece-editor';
import { type ExportJob, type ExportResult, PosterExporter } from './poster-exporter';

export function PosterBuilder(input: PosterInput): ReactElement {
    const { t } = useTranslation('poster');
    const { haptics } = useServices();
    const navigation = useNavigation();
    const state = usePosterDraft(input);
    const [posterId] = useState(() => input.savedPoster?.id ?? randomUUID());
    const [isEditingPieces, setIsEditingPieces] = useState(false);
    const [job, setJob] = useState<ExportJob | null>(null);
    useDiscardGuard(state.hasUnsavedChanges);

    function startExport(): void {
        const { draft, content, pieces, displayedTitle } = state;
        Keyboard.dismiss();
        setJob({
            posterId,
            content,
            draft: { ...draft, title: displayedTitle, itemIds: getItemIds(pieces) },
        });
    }

    function finishExport(result: ExportResult): void {
        setJob(null);
        if (result.status === 'failed') showFailureToast(t('export.failed'));
        if (result.status !== 'saved') return;
        state.markSaved();
        haptics.playSuccess();
        navigation.navigate('GeneratedPoster', {
            posterId,
            imageProblems: result.imageProblems,
        });
    }

    if (isEditingPieces)
        return <PieceEditor state={state} onClose={() => setIsEditingPieces(false)} />;
    return (
        <>
            <View aria-hidden={job !== null} style={styles.form}>
                <BuilderForm
                    state={state}
                    onEditPieces={() => setIsEditingPieces(true)}
                    onGenerate={startExport}
                />
            </View>
            {job && <PosterExporter job={job} onFinish={finishExport} />}
        </>
    );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
