import type { Series } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { type BoxOdds, useBoxOdds } from '@/features/catalogue';
import { createThemedStyles, RADIUS } from '@/theme';
import { formatProbability } from '../rules/format-probability';

type OddsSheetProps = { series: Series; isOpen: boolean; onClose: () => void };

/** Compares the ways to finish a series. */
export function OddsSheet({ series, isOpen, onClose }: OddsSheetProps): ReactElement | null {
    const { t } = useTranslation(['collection', 'common']);
    const styles = useStyles();
    const odds = useBoxOdds(series.id);
    if (!odds) return null;

    const { missingCount, regularCount, secretProbability } = odds;
    const assumptions = [
        odds.expectedBoxCount === null ? t('odds.unequal') : t('odds.equal'),
        secretProbability > 0 && t('odds.secret', { boxCount: Math.round(1 / secretProbability) }),
    ];
    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t('odds.title', { series: series.name })}
            message={t('odds.missing', { count: missingCount, regularCount })}
        >
            <View style={[styles.card, styles.row]}>
                <Text variant="largeTitle" color="accent" isCompact>
                    {formatProbability(odds.nextBoxProbability)}
                </Text>
                <Text style={styles.flexible}>{t('odds.nextBox')}</Text>
            </View>
            <PurchaseComparison odds={odds} />
            <Text variant="footnote" color="mutedForeground">
                {assumptions.filter(Boolean).join(' ')}
            </Text>
            <Button label={t('common:done')} variant="secondary" onPress={onClose} />
        </Sheet>
    );
}

function PurchaseComparison({ odds }: { odds: BoxOdds }): ReactElement {
    const { t } = useTranslation('collection');
    const styles = useStyles();
    const options = [
        { name: 'singles', count: Math.round(odds.expectedBoxCount ?? 0) },
        { name: 'sealedSet', count: odds.regularCount },
        { name: 'opened', count: odds.missingCount },
    ] as const;
    const knownOptions = options.filter(({ count }) => count > 0);
    const maxCount = Math.max(...knownOptions.map(({ count }) => count));
    return (
        <View style={styles.card}>
            {knownOptions.map(({ name, count }) => (
                <View key={name} accessible style={styles.option}>
                    <View style={styles.row}>
                        <Text variant="bodyStrong" style={styles.flexible}>
                            {t(`odds.${name}.title`)}
                        </Text>
                        <Text variant="bodyStrong" isCompact>
                            {t(`odds.${name}.amount`, { count })}
                        </Text>
                    </View>
                    <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
                    <Text variant="footnote" color="mutedForeground">
                        {t(`odds.${name}.detail`)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { gap: 16, padding: 16, borderRadius: RADIUS.card, backgroundColor: colors.card },
    row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    flexible: { flex: 1 },
    option: { gap: 5 },
    bar: { minWidth: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
