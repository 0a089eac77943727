import { LIMITS } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showActionSheet } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { FormScrollView } from '@/components/form-scroll-view';
import { Header } from '@/components/header';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { showToast } from '@/components/toast';
import { useRequireSignIn } from '@/features/auth';
import { useIsOnline } from '@/lib/connectivity';
import { useServices } from '@/services/context';
import { clearDraft } from '../../draft/lifecycle';
import { publishDraft } from '../../draft/publish';
import { setPublication, useDraftStore } from '../../draft/store';
import { type DraftPrefill, useDraftPrefill } from '../../hooks/use-draft-prefill';
import { usePhotoImport } from '../../hooks/use-photo-import';
import { findDraftErrors, hasDraftContent } from '../../rules/draft';
import { PhotoEditor } from './photo-editor';
import { TagEditor } from './tag-editor';

/** Edits the stored draft directly, so that leaving the screen in any way loses nothing. */
export function ComposeForm({ prefill }: { prefill: DraftPrefill }): ReactElement {
    const { t } = useTranslation(['feed', 'common']);
    const navigation = useNavigation();
    const services = useServices();
    const requireSignIn = useRequireSignIn();
    const isOnline = useIsOnline();
    const draft = useDraftStore();
    const photoImport = usePhotoImport();
    const [isSubmitted, setIsSubmitted] = useState(false);
    const errors = findDraftErrors(draft);
    useDraftPrefill(prefill, photoImport);
    // An edited draft may be invalid, so the feed must no longer offer to retry it.
    useEffect(() => setPublication({ status: 'idle' }), []);

    function submitDraft(): void {
        setIsSubmitted(true);
        if (errors.length > 0) return;
        if (!isOnline) {
            showToast(t('common:errors.offline'), { icon: 'cloud-offline-outline' });
            return;
        }
        requireSignIn(() => {
            // Signing in to another account replaces the draft.
            if (useDraftStore.getState().id !== draft.id) return;
            publishDraft(services);
            navigation.navigate('Home', { screen: 'Feed' }, { pop: true });
        });
    }

    function discardDraft(): void {
        navigation.goBack();
        clearDraft(services.files);
    }

    function confirmClose(): void {
        showActionSheet({
            title: t('draft.closeTitle'),
            message: t('draft.closeMessage'),
            actions: [
                {
                    label: t('draft.keep'),
                    icon: 'bookmark-outline',
                    onPress: () => navigation.goBack(),
                },
                {
                    label: t('draft.discard'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: discardDraft,
                },
            ],
        });
    }

    return (
        <>
            <Header
                backKind="close"
                title={t('compose.title')}
                onBack={hasDraftContent(draft) ? confirmClose : undefined}
            >
                <Button
                    size="small"
                    label={t('compose.publish')}
                    disabled={photoImport.pendingCount > 0}
                    onPress={submitDraft}
                />
            </Header>
            <FormScrollView contentContainerStyle={styles.content}>
                {!isOnline && (
                    <Notice icon="cloud-offline-outline" message={t('compose.offline')} />
                )}
                <View style={styles.photos}>
                    <PhotoEditor photoImport={photoImport} />
                    {isSubmitted && errors.includes('noPhoto') && (
                        <FieldError message={t('compose.noPhoto')} />
                    )}
                </View>
                <TextField
                    multiline
                    label={t('compose.textLabel')}
                    placeholder={t('compose.textPlaceholder')}
                    characterLimit={LIMITS.postTextLength}
                    value={draft.text}
                    onChangeText={(text) => useDraftStore.setState({ text })}
                    error={
                        errors.includes('textTooLong')
                            ? t('common:tooLong', { max: LIMITS.postTextLength })
                            : undefined
                    }
                />
                <TagEditor />
            </FormScrollView>
        </>
    );
}

const styles = StyleSheet.create({ content: { gap: 16 }, photos: { gap: 8 } });
