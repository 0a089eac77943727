import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { ComposeForm } from '../components/compose/compose-form';
import { DraftBar } from '../components/draft-bar';
import { usePublicationStore } from '../draft/store';
import type { DraftPrefill } from '../hooks/use-draft-prefill';

/** There is one draft, so the form opens only when the previous post is no longer being sent. */
export function ComposeScreen({ route }: StaticScreenProps<DraftPrefill>): ReactElement {
    const { t } = useTranslation('feed');
    const isPublishing = usePublicationStore(({ status }) => status === 'running');
    const [isFormOpen, setIsFormOpen] = useState(!isPublishing);
    if (!isFormOpen && !isPublishing) setIsFormOpen(true);

    return (
        <Screen>
            {isFormOpen ? (
                <ComposeForm prefill={route.params} />
            ) : (
                <>
                    <Header backKind="close" title={t('compose.title')} />
                    <DraftBar />
                    <EmptyState
                        icon="cloud-upload-outline"
                        title={t('compose.busyTitle')}
                        message={t('compose.busyMessage')}
                    />
                </>
            )}
        </Screen>
    );
}
