import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { FormScrollView } from '@/components/form-scroll-view';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { showErrorToast, showToast } from '@/components/toast';
import { useServices } from '@/services/context';
import { SCREEN_MARGIN } from '@/theme';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { canGeneratePoster } from '../rules/draft';
import { formatTradeList } from '../rules/labels';
import { NoPieces } from './no-pieces';
import { PieceLimitNotice } from './piece-limit-notice';
import { PosterOptions } from './poster-options';
import { PosterPreview } from './poster-preview';

/** Leaves room for the title's error, and as much of the preview in view as possible. */
const KEYBOARD_CLEARANCE = 48;

type BuilderFormProps = {
    state: PosterDraftState;
    onEditPieces: () => void;
    onGenerate: () => void;
};

export function BuilderForm({ state, onEditPieces, onGenerate }: BuilderFormProps): ReactElement {
    const { t } = useTranslation('poster');
    const { clipboard } = useServices();
    const { draft, pieces } = state;
    const hasPieces = pieces.length > 0;

    function copyTradeList(): void {
        clipboard
            .copyText(formatTradeList(pieces, t))
            .then(
                () => showToast(t('builder.copied'), { icon: 'checkmark-circle' }),
                showErrorToast
            );
    }

    return (
        <Screen>
            <Header title={t('builder.title')} backKind="close">
                {hasPieces && (
                    <Button
                        variant="link"
                        size="small"
                        icon="create-outline"
                        label={t('pieceCount', { count: pieces.length })}
                        aria-label={t('builder.editPieces', { count: pieces.length })}
                        onPress={onEditPieces}
                        style={styles.pieceCount}
                    />
                )}
            </Header>
            {hasPieces ? (
                <FormScrollView
                    bottomOffset={KEYBOARD_CLEARANCE}
                    contentContainerStyle={styles.content}
                >
                    <PieceLimitNotice
                        pieceCount={pieces.length}
                        action={{ label: t('limit.removePieces'), onPress: onEditPieces }}
                    />
                    <PosterPreview
                        title={state.displayedTitle}
                        content={state.content}
                        size={draft.size}
                    />
                    <PosterOptions state={state} />
                </FormScrollView>
            ) : (
                <NoPieces state={state} />
            )}
            <BottomBar>
                {draft.kind === 'trade' && hasPieces && (
                    <Button
                        variant="secondary"
                        label={t('builder.copyAsText')}
                        onPress={copyTradeList}
                        style={styles.action}
                    />
                )}
                <Button
                    label={t('builder.generate')}
                    disabled={!canGeneratePoster(draft.title, pieces.length)}
                    onPress={onGenerate}
                    style={styles.action}
                />
            </BottomBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    pieceCount: { flexShrink: 1 },
    content: { gap: 14, paddingTop: 4, paddingBottom: SCREEN_MARGIN },
    action: { flex: 1 },
});
