import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { SkeletonGroup } from '@/components/skeleton';
import { SCREEN_MARGIN } from '@/theme';
import { useReportQueue } from '../../hooks/use-reports';
import { ReportCard, ReportCardSkeleton } from './report-card';

export function ReportsPane(): ReactElement {
    const { t } = useTranslation('moderation');
    return (
        <PagedList
            query={useReportQueue()}
            keyExtractor={({ targetId }) => targetId}
            renderItem={({ item: group }) => <ReportCard group={group} />}
            skeleton={
                <SkeletonGroup style={{ paddingHorizontal: SCREEN_MARGIN }}>
                    <ReportCardSkeleton />
                    <ReportCardSkeleton />
                </SkeletonGroup>
            }
            emptyState={
                <EmptyState
                    isCentered
                    isInline
                    icon="shield-checkmark-outline"
                    title={t('reports.emptyTitle')}
                    message={t('reports.emptyMessage')}
                />
            }
        />
    );
}
