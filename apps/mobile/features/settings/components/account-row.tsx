import type { User } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { ListRow } from '@/components/list-row';
import { Logo } from '@/components/logo';
import { createThemedStyles, RADIUS, useTheme } from '@/theme';

const AVATAR_SIZE = 56;

/** Opens the profile editor, or sign-in for a visitor. */
export function AccountRow({ user }: { user: User | null }): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const navigation = useNavigation();
    const { colors } = useTheme();
    const styles = useStyles();

    if (!user) {
        return (
            <ListRow
                title={t('common:signIn')}
                titleVariant="headline"
                subtitle={t('signInHint')}
                leading={
                    <View style={styles.logo}>
                        <Logo size={32} color={colors.accent} faceColor={colors.accentBackground} />
                    </View>
                }
                onPress={() => navigation.navigate('SignIn')}
                style={styles.row}
            />
        );
    }
    return (
        <ListRow
            title={user.displayName || `@${user.handle}`}
            titleVariant="headline"
            subtitle={t('editProfile')}
            leading={<Avatar user={user} size={AVATAR_SIZE} />}
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.row}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: { paddingVertical: 12 },
    logo: {
        width: AVATAR_SIZE,
        height: AVATAR_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accentBackground,
    },
}));
