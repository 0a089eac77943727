import type { User } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/theme';

type CountProps = { kind: 'owned' | 'followers' | 'following'; count: number };

export function ProfileCounts({ user }: { user: User }): ReactElement {
    const navigation = useNavigation();
    const owner = { userId: user.id, displayName: user.displayName };
    return (
        <View style={styles.row}>
            <View style={styles.cell}>
                <Count kind="owned" count={user.ownedCount} />
            </View>
            <Touchable
                style={styles.cell}
                onPress={() => navigation.navigate('FollowList', { ...owner, list: 'followers' })}
            >
                <Count kind="followers" count={user.followerCount} />
            </Touchable>
            <Touchable
                style={styles.cell}
                onPress={() => navigation.navigate('FollowList', { ...owner, list: 'following' })}
            >
                <Count kind="following" count={user.followingCount} />
            </Touchable>
        </View>
    );
}

function Count({ kind, count }: CountProps): ReactElement {
    const { t } = useTranslation('profile');
    return (
        <Text color="mutedForeground">
            <Text variant="bodyStrong" isTabular>
                {t('counts.value', { count })}
            </Text>
            {` ${t(`counts.${kind}`, { count })}`}
        </Text>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
    cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 6 },
});
