import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useCurrentUser } from '@/features/auth';
import { SCREEN_MARGIN } from '@/theme';
import { CollectorList } from '../components/collector-list';
import { FollowButton } from '../components/follow-button';
import { useProfileList } from '../hooks/use-profile-list';

const FOLLOW_LISTS = ['followers', 'following'] as const;

type FollowListParams = {
    userId: string;
    displayName: string;
    list: (typeof FOLLOW_LISTS)[number];
};

export function FollowListScreen({ route }: StaticScreenProps<FollowListParams>): ReactElement {
    const { userId, displayName } = route.params;
    const { t } = useTranslation('profile');
    const navigation = useNavigation();
    const isOwn = useCurrentUser()?.id === userId;
    const [list, setList] = useState(route.params.list);
    const query = useProfileList(`/users/${userId}/${list}`);

    const findAction = {
        label: t('find.title'),
        onPress: (): void => navigation.navigate('FindCollectors'),
    };
    return (
        <Screen>
            <Header title={displayName} />
            <SegmentedControl
                options={FOLLOW_LISTS.map((value) => ({ value, label: t(`lists.${value}.title`) }))}
                value={list}
                onChange={setList}
                style={styles.segments}
            />
            <CollectorList
                key={list}
                query={query}
                RowAction={FollowButton}
                emptyState={
                    <EmptyState
                        isInline
                        icon="people-outline"
                        title={t('lists.emptyTitle')}
                        message={t(`lists.${list}.empty`)}
                        action={isOwn ? findAction : undefined}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    segments: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 },
});
