import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useBoxOdds } from '@/features/catalogue';
import { createThemedStyles, RADIUS } from '@/theme';
import { formatProbability } from '../rules/format-probability';

type OddsButtonProps = { seriesId: string; onPress: () => void };

export function OddsButton({ seriesId, onPress }: OddsButtonProps): ReactElement | null {
    const { t } = useTranslation('collection');
    const styles = useStyles();
    const odds = useBoxOdds(seriesId);
    if (!odds) return null;
    return (
        <Touchable onPress={onPress} style={styles.touchArea}>
            <View style={styles.row}>
                <Icon name="dice-outline" size={18} color="accent" />
                <Text variant="footnote" style={styles.text}>
                    <Text variant="footnoteStrong">
                        {formatProbability(odds.nextBoxProbability)}
                    </Text>
                    {` ${t('odds.chance', { count: odds.missingCount })}`}
                </Text>
                <Icon name="chevron-forward" size={16} color="mutedForeground" />
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    touchArea: { paddingVertical: 4 },
    row: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 9,
        paddingVertical: 6,
        borderRadius: RADIUS.field,
        backgroundColor: colors.inset,
    },
    text: { flex: 1 },
}));
