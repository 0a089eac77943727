import type { ReportGroup } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmAction } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { CompactTextContext } from '@/components/compact-text-context';
import { Icon } from '@/components/icon';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { formatReportReason, RelativeTime } from '@/features/feed';
import { createThemedStyles, RADIUS } from '@/theme';
import { useResolveReports } from '../../hooks/use-reports';
import { AuthorRow } from './author-row';
import { ReportedContent } from './reported-content';

type GroupProps = { group: ReportGroup };

function ReasonList({ group }: GroupProps): ReactElement {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    return (
        <View style={styles.reasons}>
            {group.reasons.map(({ reason, count }) => (
                <View key={reason} accessible style={styles.reason}>
                    <Icon name="flag" size={16} color="destructive" />
                    <Text variant="footnoteStrong" style={styles.fill}>
                        {formatReportReason(reason)}
                    </Text>
                    <Text variant="footnote" color="mutedForeground" isCompact>
                        {t('reports.count', { count })}
                    </Text>
                </View>
            ))}
        </View>
    );
}

function ResolutionButtons({ group }: GroupProps): ReactElement {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    const { mutate: resolveReports, isPending, variables: resolution } = useResolveReports(group);

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t(`reports.${group.targetType}.removeTitle`),
            message: t('reports.removeMessage'),
            confirmLabel: t('reports.remove'),
            isDestructive: true,
        });
        if (isConfirmed) resolveReports('remove');
    }

    return (
        <View style={styles.row}>
            <Button
                size="small"
                variant="secondary"
                label={t('reports.dismiss')}
                disabled={isPending}
                isLoading={isPending && resolution === 'dismiss'}
                onPress={() => resolveReports('dismiss')}
                style={styles.fill}
            />
            <Button
                size="small"
                variant="destructive"
                label={t('reports.remove')}
                disabled={isPending}
                isLoading={isPending && resolution === 'remove'}
                onPress={confirmRemoval}
                style={styles.fill}
            />
        </View>
    );
}

export function ReportCard({ group }: GroupProps): ReactElement {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    const navigation = useNavigation();
    const { author, createdAt } = group.comment ?? group.post;
    return (
        <View role="article" style={styles.card}>
            <View style={[styles.row, styles.heading]}>
                <CompactTextContext value>
                    <Text role="heading" variant="headline" style={styles.fill}>
                        {t(`reports.${group.targetType}.title`)}
                    </Text>
                    <Button
                        size="small"
                        variant="link"
                        label={t('reports.openPost')}
                        onPress={() => navigation.navigate('Post', { postId: group.post.id })}
                    />
                </CompactTextContext>
            </View>
            <AuthorRow author={author} isSuspended={group.isAuthorSuspended}>
                {group.isAuthorSuspended ? (
                    <Text variant="footnote" color="destructive">
                        {t('suspensions.status')}
                    </Text>
                ) : (
                    <RelativeTime timestamp={createdAt} />
                )}
            </AuthorRow>
            <ReportedContent group={group} />
            <ReasonList group={group} />
            <ResolutionButtons key={group.targetId} group={group} />
        </View>
    );
}

export function ReportCardSkeleton(): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.card, styles.skeleton]}>
            <Skeleton width={150} height={18} />
            <View style={styles.row}>
                <Skeleton width={40} height={40} radius={RADIUS.pill} />
                <Skeleton width={110} height={14} />
            </View>
            <Skeleton height={72} radius={RADIUS.field} />
            <Skeleton height={36} radius={RADIUS.pill} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        gap: 10,
        marginBottom: 12,
        padding: 14,
        paddingBottom: 10,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    skeleton: { gap: 14, paddingBottom: 14 },
    heading: { marginVertical: -10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    fill: { flex: 1 },
    reasons: { gap: 8, paddingTop: 2 },
    reason: { flexDirection: 'row', gap: 8 },
}));
