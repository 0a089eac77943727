import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/connectivity';
import { SCREEN_MARGIN } from '@/theme';

export function OfflineNotice(): ReactElement | null {
    const { t } = useTranslation('moderation');
    if (useIsOnline()) return null;
    return <Notice icon="cloud-offline-outline" message={t('offline')} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 } });
