import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconTile } from '@/components/list-row';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS, SCREEN_MARGIN } from '@/theme';

/** A card, because the button of an `EmptyState` would not fit on screen under the profile. */
export function PrivateTradeList({ onShow }: { onShow: () => void }): ReactElement {
    const { t } = useTranslation('profile');
    const styles = useStyles();
    return (
        <View style={styles.card}>
            <View style={styles.heading}>
                <IconTile icon="lock-closed" color="tileBlue" />
                <Text role="heading" variant="headline" style={styles.title}>
                    {t('trade.hiddenTitle')}
                </Text>
            </View>
            <Text color="mutedForeground">{t('trade.hiddenMessage')}</Text>
            <Button label={t('trade.show')} onPress={onShow} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        gap: 12,
        margin: SCREEN_MARGIN,
        padding: SCREEN_MARGIN,
        borderRadius: RADIUS.card,
        backgroundColor: colors.inset,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
}));
