import type { Profile } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SignInPrompt, useCurrentUser } from '@/features/auth';
import { CollectorList } from '../components/collector-list';
import { useProfileList } from '../hooks/use-profile-list';
import { useUnblock } from '../hooks/use-unblock';

export function BlockedCollectorsScreen(): ReactElement {
    const { t } = useTranslation('profile');
    const user = useCurrentUser();
    return (
        <Screen>
            <Header title={t('blocks.title')} />
            {user ? (
                <BlockedList />
            ) : (
                <SignInPrompt title={t('signedOut.title')} message={t('signedOut.message')} />
            )}
        </Screen>
    );
}

function BlockedList(): ReactElement {
    const { t } = useTranslation('profile');
    const query = useProfileList('/me/blocks');
    return (
        <CollectorList
            query={query}
            RowAction={UnblockButton}
            header={
                <Text variant="footnote" color="mutedForeground" style={styles.explanation}>
                    {t('blocks.effect')}
                </Text>
            }
            emptyState={
                <EmptyState
                    isInline
                    icon="hand-left-outline"
                    title={t('blocks.emptyTitle')}
                    message={t('blocks.emptyMessage')}
                />
            }
        />
    );
}

function UnblockButton({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation('profile');
    const unblock = useUnblock();
    return (
        <Button
            size="small"
            variant="secondary"
            label={t('blocks.unblock')}
            aria-label={t('blocks.unblockDescription', { handle: profile.handle })}
            isLoading={unblock.isPending}
            onPress={() => unblock.mutate(profile.id)}
        />
    );
}

const styles = StyleSheet.create({ explanation: { paddingBottom: 12, paddingHorizontal: 12 } });
