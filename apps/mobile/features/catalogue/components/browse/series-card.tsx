import type { Series } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { createThemedStyles, RADIUS } from '@/theme';
import { CompletionBadge } from '../completion-badge';
import { ProgressSummary } from '../progress-summary';
import { SeriesCover } from '../series-cover';

type SeriesCardProps = { series: Series; isLarge?: boolean; style?: StyleProp<ViewStyle> };

export function SeriesCard({ series, isLarge = false, style }: SeriesCardProps): ReactElement {
    const navigation = useNavigation();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <Touchable
            onPress={() => navigation.navigate('Series', { seriesId: series.id })}
            style={[styles.card, style]}
        >
            <SeriesCover
                series={series}
                size="large"
                style={isLarge ? styles.largeCover : styles.cover}
            />
            <ProgressSummary
                series={series}
                detail={isLarge ? series.releaseYear?.toString() : undefined}
                isLarge={isLarge}
                isSingleLine={!isLarge && !isLargeText}
                style={styles.summary}
            />
            <CompletionBadge seriesId={series.id} style={styles.badge} />
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.card },
    cover: { width: '100%', aspectRatio: 1.7 },
    largeCover: { width: '100%', aspectRatio: 1.9 },
    summary: { flexGrow: 1, justifyContent: 'space-between', padding: 14, paddingTop: 10 },
    badge: { position: 'absolute', top: 10, left: 10 },
}));
