import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import type { CollectionTotals } from '@/features/catalogue';
import { createThemedStyles, RADIUS } from '@/theme';

const TOTAL_NAMES = ['figureCount', 'copyCount', 'completeSeriesCount', 'secretCount'] as const;

export function TotalsCard({ totals }: { totals: CollectionTotals }): ReactElement {
    const { t } = useTranslation('collection');
    const styles = useStyles();
    return (
        <View style={styles.card}>
            {TOTAL_NAMES.map((name, index) => (
                <View key={name} accessible style={[styles.total, index > 0 && styles.divided]}>
                    <Text
                        variant="title"
                        isTabular
                        isCompact
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {totals[name]}
                    </Text>
                    <Text variant="footnote" color="mutedForeground" isCentered isCompact>
                        {t(`totals.${name}`, { count: totals[name] })}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        flexDirection: 'row',
        marginTop: 8,
        marginBottom: 6,
        paddingVertical: 12,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    total: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.separator },
}));
