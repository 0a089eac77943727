import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { useTheme } from '@/theme';

export function VersionFooter(): ReactElement {
    const { t } = useTranslation('settings');
    const { colors } = useTheme();
    return (
        <View style={styles.footer}>
            <Logo size={28} color={colors.mutedForeground} faceColor={colors.background} />
            <Text variant="footnote" color="mutedForeground" selectable>
                {t('version', { version: Constants.expoConfig?.version })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { marginTop: 'auto', alignItems: 'center', gap: 8, paddingTop: 8 },
});
