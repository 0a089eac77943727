import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/connectivity';
import { SCREEN_MARGIN } from '@/theme';

/** Shown, while offline, above content that was loaded earlier. */
export function OfflineNotice(): ReactElement | null {
    const { t } = useTranslation('feed');
    const isOnline = useIsOnline();
    if (isOnline) return null;
    return <Notice icon="cloud-offline-outline" message={t('offline')} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { borderRadius: 0, paddingHorizontal: SCREEN_MARGIN } });
