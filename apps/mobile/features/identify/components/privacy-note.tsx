import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

export function PrivacyNote(): ReactElement {
    const { t } = useTranslation('identify');
    return (
        <View style={styles.note}>
            <Icon name="lock-closed" size={13} color="mutedForeground" />
            <Text variant="footnote" color="mutedForeground" isCompact style={styles.text}>
                {t('privacy')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    text: { flexShrink: 1 },
});
