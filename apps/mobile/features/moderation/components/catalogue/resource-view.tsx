import type { ReactElement } from 'react';
import { ErrorState } from '@/components/error-state';
import type { Resource } from '@/features/catalogue';
import { RowsSkeleton } from '../rows-skeleton';

type ResourceViewProps = {
    resource: Resource<readonly unknown[]>;
    skeleton?: ReactElement;
    emptyState: ReactElement;
    children: ReactElement;
};

/** Shows `children` once the catalogue list has loaded and has entries. */
export function ResourceView({
    resource,
    skeleton = <RowsSkeleton />,
    emptyState,
    children,
}: ResourceViewProps): ReactElement {
    if (resource.status === 'loading') return skeleton;
    if (resource.status !== 'ready')
        return <ErrorState error={resource.error} onRetry={resource.refresh} />;
    return resource.data.length === 0 ? emptyState : children;
}
