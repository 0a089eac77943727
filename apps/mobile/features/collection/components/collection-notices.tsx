import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/notice';
import { refreshCollection, useCollectionStatus } from '@/features/catalogue';
import { useHasSaveError } from '@/features/ownership';

/** Says when the list is not the whole collection, or cannot be saved. */
export function CollectionNotices(): ReactElement {
    const { t } = useTranslation(['collection', 'common', 'ownership']);
    const status = useCollectionStatus();
    const hasSaveError = useHasSaveError();
    const retryAction = { label: t('common:retry'), onPress: refreshCollection };
    return (
        <>
            {hasSaveError && (
                <Notice
                    isError
                    icon="alert-circle-outline"
                    message={t('ownership:saveFailed')}
                    style={styles.notice}
                />
            )}
            {status !== 'ready' && (
                <Notice
                    icon={status === 'offline' ? 'cloud-offline-outline' : 'cloud-download-outline'}
                    message={t(`incomplete.${status}`)}
                    action={status === 'error' ? retryAction : undefined}
                    style={styles.notice}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ notice: { marginTop: 8 } });
