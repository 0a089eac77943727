import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { CompactTextContext } from '@/components/compact-text-context';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { showErrorToast, showToast } from '@/components/toast';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useServices } from '@/services/context';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { canGeneratePoster } from '../rules/draft';
import { formatTradeList } from '../rules/labels';
import { BuilderScrollView } from './builder-scroll-view';
import { NoPieces } from './no-pieces';
import { PieceLimitNotice } from './piece-limit-notice';
import { PosterOptions } from './poster-options';
import { PosterPreview } from './poster-preview';

type BuilderFormProps = {
    state: PosterDraftState;
    onEditPieces: () => void;
    onGenerate: () => void;
};

export function BuilderForm({ state, onEditPieces, onGenerate }: BuilderFormProps): ReactElement {
    const { t } = useTranslation('poster');
    const { clipboard } = useServices();
    const isLargeText = useIsLargeText();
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
                        label={
                            isLargeText
                                ? String(pieces.length)
                                : t('pieceCount', { count: pieces.length })
                        }
                        aria-label={t('builder.editPieces', { count: pieces.length })}
                        onPress={onEditPieces}
                        style={styles.pieceCount}
                    />
                )}
            </Header>
            {hasPieces ? (
                <BuilderScrollView
                    preview={
                        <PosterPreview
                            title={state.displayedTitle}
                            content={state.content}
                            size={draft.size}
                        />
                    }
                >
                    <CompactTextContext value>
                        <PieceLimitNotice
                            pieceCount={pieces.length}
                            action={{ label: t('limit.removePieces'), onPress: onEditPieces }}
                        />
                    </CompactTextContext>
                    <PosterOptions state={state} />
                </BuilderScrollView>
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
    action: { flex: 1 },
});
