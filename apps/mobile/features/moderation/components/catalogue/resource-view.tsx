import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/error-state';
import { type Resource, RowsSkeleton } from '@/features/catalogue';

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
    if (resource.status === 'loading') return <View style={styles.skeleton}>{skeleton}</View>;
    if (resource.status !== 'ready')
        return <ErrorState error={resource.error} onRetry={resource.refresh} />;
    return resource.data.length === 0 ? emptyState : children;
}

const styles = StyleSheet.create({ skeleton: { flex: 1, overflow: 'hidden' } });
