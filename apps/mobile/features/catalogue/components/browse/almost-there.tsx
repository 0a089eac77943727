import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SectionTitle } from '@/components/section-title';
import { SCREEN_MARGIN } from '@/theme';
import { useAlmostThereSeries } from '../../hooks/use-progress';
import { SeriesCard } from './series-card';

/** The started series that are closest to completion. */
export function AlmostThere(): ReactElement | null {
    const { t } = useTranslation('catalogue');
    const seriesList = useAlmostThereSeries();
    const [firstSeries] = seriesList;
    if (!firstSeries) return null;
    return (
        <>
            <SectionTitle style={styles.inset}>{t('almostThere')}</SectionTitle>
            {seriesList.length === 1 ? (
                <SeriesCard series={firstSeries} isLarge style={styles.inset} />
            ) : (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={styles.cards}
                >
                    {seriesList.map((series) => (
                        <SeriesCard key={series.id} series={series} style={styles.card} />
                    ))}
                </ScrollView>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    inset: { marginHorizontal: SCREEN_MARGIN },
    cards: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
    card: { width: 250 },
});
