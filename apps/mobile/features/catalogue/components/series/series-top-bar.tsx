import type { Series } from '@boxling/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { CollapsingHeader } from '@/components/collapsing-header';
import { Text } from '@/components/text';
import { useSeriesProgress } from '../../hooks/use-progress';
import { ProgressBar } from '../progress-bar';

type SeriesTopBarProps = {
    series: Series;
    scrollOffset: SharedValue<number>;
    coverHeight: number;
    action: ReactNode;
};

/** Keeps the name and progress in view once the cover has scrolled away. */
export function SeriesTopBar({ series, ...props }: SeriesTopBarProps): ReactElement {
    const progress = useSeriesProgress(series.id);
    return (
        <CollapsingHeader hasScrim={series.coverUrl !== null} {...props}>
            <View style={styles.row}>
                <Text variant="bodyStrong" isCompact numberOfLines={1} style={styles.name}>
                    {series.name}
                </Text>
                <Text
                    variant="footnoteStrong"
                    isCompact
                    isTabular
                >{`${progress.ownedCount} / ${progress.totalCount}`}</Text>
            </View>
            <ProgressBar progress={progress} />
        </CollapsingHeader>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4 },
    name: { flex: 1 },
});
