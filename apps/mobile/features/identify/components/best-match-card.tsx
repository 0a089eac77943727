import { CONFIDENT_MATCH_SCORE } from '@boxling/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ItemImage, RarityBadge } from '@/features/catalogue';
import { createThemedStyles, RADIUS } from '@/theme';
import type { Match } from '../hooks/use-find-matches';
import { useOwnershipBadge } from '../hooks/use-ownership-badge';
import { formatScore } from '../rules/format-score';

type BestMatchCardProps = { match: Match; cropUri: string; onPress: () => void };

/** Shows the user's crop beside the first candidate. */
export function BestMatchCard({ match, cropUri, onPress }: BestMatchCardProps): ReactElement {
    const { t } = useTranslation('identify');
    const styles = useStyles();
    const { item, series, brand, score } = match;
    const badge = useOwnershipBadge(item.id);
    const isConfident = score >= CONFIDENT_MATCH_SCORE;
    const caption = t(isConfident ? 'matches.best' : 'matches.closest', {
        score: formatScore(score),
    });
    const cropProps = {
        source: { uri: cropUri },
        cachePolicy: 'none',
        style: StyleSheet.absoluteFill,
    } as const;

    return (
        <Touchable
            aria-label={[caption, item.name, series.name, badge.label].join(', ')}
            onPress={onPress}
            style={styles.card}
        >
            <View style={styles.images}>
                <View style={styles.image}>
                    <Image {...cropProps} blurRadius={20} style={styles.backdrop} />
                    <Image {...cropProps} contentFit="contain" />
                </View>
                <ItemImage item={item} style={styles.image} />
                {item.isSecret && <RarityBadge item={item} style={styles.rarity} />}
            </View>
            <View style={styles.footer}>
                <View style={styles.summary}>
                    <View style={styles.names}>
                        <Text
                            variant="footnoteStrong"
                            color={isConfident ? 'accent' : 'mutedForeground'}
                        >
                            {caption}
                        </Text>
                        <Text variant="title">{item.name}</Text>
                        <Text variant="footnote" color="mutedForeground">
                            {brand.name} · {series.name}
                        </Text>
                    </View>
                    <Badge tone="inset" {...badge} />
                </View>
                <Icon name="chevron-forward" size={18} color="mutedForeground" />
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.card },
    images: { flexDirection: 'row', gap: 2, aspectRatio: 7 / 4 },
    image: { flex: 1, overflow: 'hidden', borderRadius: 0 },
    // Enlarged, so that the blur's faded edge is clipped.
    backdrop: { flex: 1, transform: [{ scale: 1.5 }] },
    rarity: { position: 'absolute', top: 8, right: 8 },
    footer: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 14 },
    summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
    names: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
