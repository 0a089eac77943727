import type { Series } from '@boxling/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { ProgressSummary } from './progress-summary';
import { SeriesCover } from './series-cover';

type SeriesRowProps = { series: Series; detail?: string; onPress?: () => void };

export function SeriesRow({ series, detail, onPress }: SeriesRowProps): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <Touchable onPress={onPress} style={styles.row}>
            {!isLargeText && <SeriesCover series={series} style={styles.cover} />}
            <ProgressSummary series={series} detail={detail} style={styles.summary} />
            <Icon name="chevron-forward" size={18} color="mutedForeground" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 14,
        paddingVertical: 10,
    },
    cover: { width: 54, height: 44, borderRadius: 8 },
    summary: { flex: 1 },
});
