import type { Series } from '@boxling/contract';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useIsLongName } from '../hooks/use-is-long-name';
import { useSeriesProgress } from '../hooks/use-progress';
import { ProgressBar } from './progress-bar';

type ProgressSummaryProps = {
    series: Series;
    /** Secondary text after the name, such as the year or the brand. */
    detail?: string;
    isLarge?: boolean;
    /** Truncates a long name, which otherwise wraps and moves the count beside the bar. */
    isSingleLine?: boolean;
    style?: StyleProp<ViewStyle>;
};

/** A series' name with its live "n / N" and progress bar. */
export function ProgressSummary({
    series,
    detail,
    isLarge = false,
    isSingleLine = false,
    style,
}: ProgressSummaryProps): ReactElement {
    const progress = useSeriesProgress(series.id);
    const isStacked = useIsLongName(series.name) && !isSingleLine;
    const count = (
        <View style={styles.count}>
            {progress.isComplete && !isLarge && <Icon name="trophy" size={14} color="gold" />}
            <Text
                variant={isLarge ? 'bodyStrong' : 'footnoteStrong'}
                color={isLarge ? 'foreground' : 'mutedForeground'}
                isCompact
                isTabular
            >
                {`${progress.ownedCount} / ${progress.totalCount}`}
            </Text>
        </View>
    );
    return (
        <View style={[isStacked ? styles.stacked : styles.summary, style]}>
            <View style={styles.row}>
                <View style={styles.names}>
                    <Text
                        variant={isLarge ? 'headline' : 'bodyStrong'}
                        numberOfLines={isSingleLine ? 1 : 4}
                        style={styles.shrinkable}
                    >
                        {series.name}
                    </Text>
                    {detail !== undefined && (
                        <Text variant="footnote" color="mutedForeground" style={styles.shrinkable}>
                            {detail}
                        </Text>
                    )}
                </View>
                {!isStacked && count}
            </View>
            <View style={styles.row}>
                <ProgressBar progress={progress} style={styles.flexible} />
                {isStacked && count}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 8 },
    stacked: { gap: 3 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    count: {
        minWidth: 44,
        justifyContent: 'flex-end',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
    },
    names: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: 7,
    },
    shrinkable: { flexShrink: 1 },
    flexible: { flex: 1 },
});
