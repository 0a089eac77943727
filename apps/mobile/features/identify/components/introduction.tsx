import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/components/use-is-short-window';
import { createThemedStyles, RADIUS, useTheme } from '@/theme';
import { FrameCorners } from './frame-corners';

export function Introduction(): ReactElement {
    const { t } = useTranslation('identify');
    const { colors } = useTheme();
    const styles = useStyles();
    const isShortWindow = useIsShortWindow();
    const logoSize = isShortWindow ? 48 : 84;
    return (
        <View style={[styles.card, { padding: isShortWindow ? 20 : 24 }]}>
            <View aria-hidden style={{ padding: logoSize * 0.28, marginBottom: logoSize * 0.2 }}>
                <FrameCorners color="foreground" />
                <Logo size={logoSize} color={colors.accent} faceColor={colors.accentBackground} />
                <View style={styles.sparkles}>
                    <Icon name="sparkles" size={logoSize * 0.36} color="gold" />
                </View>
            </View>
            <Text role="heading" variant="title" isCentered>
                {t('start.title')}
            </Text>
            <Text color="mutedForeground" isCentered>
                {t('start.message')}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        borderRadius: RADIUS.card,
        backgroundColor: colors.accentBackground,
    },
    sparkles: { position: 'absolute', top: '-9%', right: '-32%' },
}));
