import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ListGroupCell } from '@/components/list-group';
import { PagedList } from '@/components/paged-list';
import { Text } from '@/components/text';
import { RowsSkeleton } from '@/features/catalogue';
import { useSuspendedUsers } from '../../hooks/use-reports';
import { AuthorRow } from './author-row';

export function SuspensionsPane(): ReactElement {
    const { t } = useTranslation('moderation');
    const query = useSuspendedUsers();
    return (
        <PagedList
            query={query}
            keyExtractor={({ id }) => id}
            renderItem={({ item: user, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === query.entries.length - 1}>
                    <View style={styles.row}>
                        <AuthorRow author={user} isSuspended>
                            <Text variant="footnote" color="mutedForeground" numberOfLines={1}>
                                {user.displayName}
                            </Text>
                        </AuthorRow>
                    </View>
                </ListGroupCell>
            )}
            skeleton={<RowsSkeleton />}
            emptyState={
                <EmptyState
                    isCentered
                    isInline
                    icon="people-outline"
                    title={t('suspensions.emptyTitle')}
                    message={t('suspensions.emptyMessage')}
                />
            }
        />
    );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: 10 } });
