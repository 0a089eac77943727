import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getErrorMessage } from '@/lib/error-message';
import type { PagedQuery } from '@/lib/use-paged-query';
import { SCREEN_MARGIN, useTheme } from '@/theme';
import { Notice } from './notice';

/** The end of a paged list: a spinner while more pages exist, or the error with Retry. */
export function PagedListFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useTheme();
    if (query.nextPageStatus === 'none') return null;
    if (query.nextPageStatus === 'error') {
        return (
            <Notice
                icon="alert-circle-outline"
                message={getErrorMessage(query.error)}
                action={{ label: t('retry'), onPress: query.retry }}
                style={styles.footer}
            />
        );
    }
    return (
        <ActivityIndicator
            aria-label={t('loading')}
            color={colors.mutedForeground}
            style={styles.footer}
        />
    );
}

const styles = StyleSheet.create({ footer: { margin: SCREEN_MARGIN } });
