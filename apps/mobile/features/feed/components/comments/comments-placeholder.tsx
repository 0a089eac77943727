import type { Comment } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/notice';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Text } from '@/components/text';
import { getErrorMessage } from '@/lib/error-message';
import type { PagedQuery } from '@/lib/use-paged-query';
import { RADIUS, SCREEN_MARGIN } from '@/theme';

const SKELETON_LINE_WIDTHS = ['85%', '55%', '70%'] as const;

/** The loading, error or empty state of a post's comments. */
export function CommentsPlaceholder({ query }: { query: PagedQuery<Comment> }): ReactElement {
    const { t } = useTranslation(['feed', 'common']);
    if (query.status === 'error') {
        return (
            <Notice
                icon="alert-circle-outline"
                message={getErrorMessage(query.error)}
                action={{ label: t('common:retry'), onPress: query.retry }}
                style={styles.block}
            />
        );
    }
    if (query.status === 'success') {
        return (
            <View style={[styles.block, styles.empty]}>
                <Text variant="bodyStrong" isCentered>
                    {t('comment.emptyTitle')}
                </Text>
                <Text color="mutedForeground" isCentered>
                    {t('comment.emptyMessage')}
                </Text>
            </View>
        );
    }
    return (
        <SkeletonGroup style={styles.block}>
            {SKELETON_LINE_WIDTHS.map((width) => (
                <View key={width} style={styles.row}>
                    <Skeleton width={32} height={32} radius={RADIUS.pill} />
                    <View style={styles.lines}>
                        <Skeleton width={104} height={13} />
                        <Skeleton width={width} height={13} />
                    </View>
                </View>
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    block: { margin: SCREEN_MARGIN },
    empty: { paddingVertical: 12 },
    row: { flexDirection: 'row', gap: 10, paddingBottom: 24 },
    lines: { flex: 1, gap: 8 },
});
