import type { ReportGroup, User } from '@boxling/contract';
import {
    type QueryKey,
    type UseMutationResult,
    useMutation,
    useQuery,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import { useCurrentUser } from '@/features/auth';
import { queryClient } from '@/lib/query-client';
import { type PagedQuery, usePagedQuery } from '@/lib/use-paged-query';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus';
import { dismissReports, fetchReportCount, removeContent, setPostingSuspended } from '../api';

const REPORTS_KEY = ['moderation', 'reports'] as const;
const REPORT_COUNT_KEY: QueryKey = [...REPORTS_KEY, 'count'];

/** Returns the number of posts and comments with open reports; 0 until it is known. */
export function useOpenReportCount(): number {
    const { data = 0 } = useQuery({
        queryKey: REPORT_COUNT_KEY,
        queryFn: ({ signal }) => fetchReportCount(signal),
        enabled: useCurrentUser()?.role === 'moderator',
    });
    return data;
}

export function useReportQueue(): PagedQuery<ReportGroup> {
    const query = usePagedQuery<ReportGroup>({
        queryKey: [...REPORTS_KEY, 'queue'],
        url: '/reports',
    });
    // A moderator can also delete the content on the screen that "Open post" leads to.
    useRefetchOnFocus(...REPORTS_KEY);

    function refreshReports(): void {
        query.refresh();
        queryClient.invalidateQueries({ queryKey: REPORT_COUNT_KEY });
    }
    return { ...query, refresh: refreshReports };
}

export function useSuspendedUsers(): PagedQuery<User> {
    return usePagedQuery({ queryKey: [...REPORTS_KEY, 'suspensions'], url: '/suspensions' });
}

type Resolution = 'remove' | 'dismiss';

export function useResolveReports(
    group: ReportGroup
): UseMutationResult<void, unknown, Resolution> {
    const { t } = useTranslation('moderation');
    return useMutation({
        mutationFn: (resolution) =>
            resolution === 'remove' ? removeContent(group) : dismissReports(group),
        async onSuccess(_result, resolution): Promise<void> {
            // Removed content is also cached in feeds, profiles and comment lists.
            await queryClient.invalidateQueries(
                resolution === 'remove' ? {} : { queryKey: REPORTS_KEY }
            );
            const message =
                resolution === 'remove'
                    ? t(`reports.${group.targetType}.removed`)
                    : t('reports.dismissed');
            showToast(message, { icon: 'checkmark-circle' });
        },
        onError: showErrorToast,
    });
}

export function useSetSuspension({
    id,
    handle,
}: Pick<User, 'id' | 'handle'>): UseMutationResult<void, unknown, boolean> {
    const { t } = useTranslation('moderation');
    return useMutation({
        mutationFn: (isSuspended) => setPostingSuspended(id, isSuspended),
        async onSuccess(_result, isSuspended): Promise<void> {
            await queryClient.invalidateQueries({ queryKey: REPORTS_KEY });
            showToast(
                t(isSuspended ? 'suspensions.suspended' : 'suspensions.restored', { handle }),
                { icon: 'checkmark-circle' }
            );
        },
        onError: showErrorToast,
    });
}
