import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { IconTile } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SwitchRow } from '@/components/switch-row';
import { SignInPrompt, useCurrentUser } from '@/features/auth';
import { useIsOnline } from '@/lib/connectivity';
import { ExplanationRow } from '../components/explanation-row';
import { ExportRow } from '../components/export-row';
import { PageIntro } from '../components/page-intro';
import { SettingsPage } from '../components/settings-page';
import { useDeleteAccount } from '../hooks/use-delete-account';

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const { isDeleting, requestDeletion } = useDeleteAccount();
    const [eraseContent, setEraseContent] = useState(false);

    if (!user) {
        return (
            <SettingsPage title={t('title')}>
                <SignInPrompt title={t('signedOutTitle')} message={t('signedOutMessage')} />
            </SettingsPage>
        );
    }

    const deleteButton = (
        <Button
            variant="destructive"
            label={t('action')}
            isLoading={isDeleting}
            disabled={!isOnline}
            onPress={() => requestDeletion(eraseContent)}
            style={styles.button}
        />
    );
    return (
        <SettingsPage title={t('title')} action={deleteButton}>
            {!isOnline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
            <PageIntro title={t('heading')} text={t('intro', { handle: user.handle })} />
            <ListGroup>
                <ExplanationRow
                    icon="cube"
                    color="tileRed"
                    title={t('dataTitle')}
                    text={t('dataText')}
                />
                <ExportRow subtitle={t('exportHint')} />
            </ListGroup>
            <ListGroup>
                <ExplanationRow
                    icon="chatbubbles"
                    color={eraseContent ? 'tileRed' : 'tileGrey'}
                    title={t('contentTitle')}
                    text={t(eraseContent ? 'contentErased' : 'contentAnonymised')}
                />
                <SwitchRow
                    title={t('eraseContent')}
                    leading={<IconTile icon="trash" color="tileRed" />}
                    isOn={eraseContent}
                    onChange={setEraseContent}
                    disabled={isDeleting}
                />
            </ListGroup>
        </SettingsPage>
    );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
