import type { Series } from '@boxling/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useServices } from '@/services/context';
import { createThemedStyles, MOTION, RADIUS } from '@/theme';
import { onSeriesCompleted } from '../data/completion';
import { Confetti } from './confetti';
import { SeriesCover } from './series-cover';

const VISIBLE_DURATION_MS = 2400;

/** Celebrates a completed series above any screen. It takes no touches and closes by itself. */
export function SeriesCelebration(): ReactElement | null {
    const { t } = useTranslation('catalogue');
    const { haptics } = useServices();
    const styles = useStyles();
    const [series, setSeries] = useState<Series | null>(null);

    useEffect(() => onSeriesCompleted(setSeries), []);

    useEffect(() => {
        if (!series) return;
        haptics.playSuccess();
        AccessibilityInfo.announceForAccessibility(`${t('celebration')} ${series.name}`);
        const timer = setTimeout(() => setSeries(null), VISIBLE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [series, haptics, t]);

    if (!series) return null;
    return (
        <View key={series.id} style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={[StyleSheet.absoluteFill, styles.scrim]} />
            <Confetti />
            <CelebrationCard series={series} />
        </View>
    );
}

function CelebrationCard({ series }: { series: Series }): ReactElement {
    const { t } = useTranslation('catalogue');
    const styles = useStyles();
    const scale = useSharedValue(0.6);
    useEffect(() => {
        scale.set(withSpring(1, MOTION.spring));
    }, [scale]);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
        <Animated.View style={[styles.card, scaleStyle]}>
            <SeriesCover series={series} size="large" style={styles.cover} />
            <View style={styles.trophy}>
                <Icon name="trophy" size={28} color="secretForeground" />
            </View>
            <Text variant="title" isCentered isCompact style={styles.text}>
                {t('celebration')}
            </Text>
            <Text
                color="mutedForeground"
                isCentered
                isCompact
                numberOfLines={2}
                style={styles.text}
            >
                {series.name}
            </Text>
        </Animated.View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    overlay: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    scrim: { backgroundColor: colors.overlay, opacity: 0.6 },
    card: {
        width: 260,
        padding: 6,
        paddingBottom: 20,
        borderRadius: 24,
        backgroundColor: colors.card,
        boxShadow: `0 16px 60px ${colors.overlay}`,
    },
    cover: { height: 156, borderRadius: 18 },
    trophy: {
        width: 60,
        height: 60,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        marginTop: -30,
        marginBottom: 6,
        borderRadius: RADIUS.pill,
        borderWidth: 4,
        borderColor: colors.card,
        backgroundColor: colors.secretBackground,
    },
    text: { paddingHorizontal: 12 },
}));
