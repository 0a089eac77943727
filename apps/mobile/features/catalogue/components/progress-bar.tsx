import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';
import type { SeriesProgress } from '../rules/progress';

const MAX_SEGMENT_COUNT = 24;

type ProgressBarProps = { progress: SeriesProgress; style?: StyleProp<ViewStyle> };

/** One segment per item, or a continuous bar for a long series. Always shown beside the count. */
export function ProgressBar({ progress, style }: ProgressBarProps): ReactElement {
    const styles = useStyles();
    const { ownedCount, ownedSecretCount, totalCount } = progress;
    const ownedRegularCount = ownedCount - ownedSecretCount;

    if (totalCount === 0 || totalCount > MAX_SEGMENT_COUNT) {
        return (
            <View aria-hidden style={[styles.bar, styles.track, style]}>
                {ownedRegularCount > 0 && (
                    <View style={[styles.fill, styles.regular, { flex: ownedRegularCount }]} />
                )}
                {ownedSecretCount > 0 && (
                    <View style={[styles.fill, styles.secret, { flex: ownedSecretCount }]} />
                )}
                <View style={{ flex: totalCount - ownedCount }} />
            </View>
        );
    }

    const positions = Array.from({ length: totalCount }, (_, position) => position);
    return (
        <View aria-hidden style={[styles.bar, styles.segments, style]}>
            {positions.map((position) => (
                <View
                    key={position}
                    style={[
                        styles.track,
                        styles.segment,
                        position < ownedCount &&
                            (position < ownedRegularCount ? styles.regular : styles.secret),
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { height: 6, flexDirection: 'row' },
    track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.track },
    segments: { gap: 3 },
    segment: { flex: 1 },
    fill: { minWidth: 6 },
    regular: { backgroundColor: colors.accent },
    secret: { backgroundColor: colors.gold },
}));
