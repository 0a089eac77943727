import type { Series } from '@boxling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';
import { useBrand } from '../../hooks/use-catalogue';
import { useIsLongName } from '../../hooks/use-is-long-name';
import { useSeriesProgress } from '../../hooks/use-progress';
import type { SeriesProgress } from '../../rules/progress';
import { CompletionBadge } from '../completion-badge';
import { ProgressBar } from '../progress-bar';
import { SeriesCover } from '../series-cover';

const PANEL_OVERLAP = 20;

type SeriesSummaryProps = { series: Series; coverHeight: number; children: ReactNode };

/** The cover, name and progress at the top of Series detail, followed by `children`. */
export function SeriesSummary({ series, coverHeight, children }: SeriesSummaryProps): ReactElement {
    const { t } = useTranslation('catalogue');
    const styles = useStyles();
    const brand = useBrand(series.brandId);
    const progress = useSeriesProgress(series.id);
    const isLongName = useIsLongName(series.name);
    const size =
        series.secretCount > 0
            ? t('series.sizeWithSecrets', {
                  regularCount: series.itemCount,
                  count: series.secretCount,
              })
            : t('figureCount', { count: series.itemCount });
    return (
        <View>
            <View>
                <SeriesCover series={series} size="large" style={{ height: coverHeight }} />
                <CompletionBadge seriesId={series.id} style={styles.badge} />
            </View>
            <View style={styles.panel}>
                <View style={styles.row}>
                    <Text
                        role="heading"
                        variant={isLongName ? 'title' : 'largeTitle'}
                        isCompact
                        style={[styles.flexible, !isLongName && styles.title]}
                    >
                        {series.name}
                    </Text>
                    {!isLongName && <ProgressCount progress={progress} />}
                </View>
                <Text variant="footnote" color="mutedForeground" isCompact>
                    {[brand?.name, series.releaseYear, size].filter(Boolean).join(' · ')}
                </Text>
                <View style={[styles.row, isLongName && styles.rowWithCount]}>
                    <ProgressBar
                        progress={progress}
                        style={[styles.flexible, styles.progressBar]}
                    />
                    {isLongName && <ProgressCount progress={progress} />}
                </View>
                {children}
            </View>
        </View>
    );
}

function ProgressCount({ progress }: { progress: SeriesProgress }): ReactElement {
    const styles = useStyles();
    return (
        <Text testID="series-progress" variant="title" isCompact isTabular style={styles.title}>
            {progress.ownedCount}
            <Text variant="title" color="mutedForeground" isCompact style={styles.title}>
                {` / ${progress.totalCount}`}
            </Text>
        </Text>
    );
}

const useStyles = createThemedStyles((colors) => ({
    badge: { position: 'absolute', left: SCREEN_MARGIN, bottom: PANEL_OVERLAP + 10 },
    panel: {
        marginTop: -PANEL_OVERLAP,
        padding: SCREEN_MARGIN,
        paddingBottom: 4,
        borderTopLeftRadius: PANEL_OVERLAP,
        borderTopRightRadius: PANEL_OVERLAP,
        backgroundColor: colors.background,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    rowWithCount: { marginBottom: 6 },
    flexible: { flex: 1 },
    title: { fontSize: 24, lineHeight: 29 },
    progressBar: { marginVertical: 10 },
}));
