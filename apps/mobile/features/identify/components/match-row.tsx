import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { ItemRow } from '@/features/catalogue';
import type { Match } from '../hooks/use-find-matches';
import { useOwnershipBadge } from '../hooks/use-ownership-badge';
import { formatScore } from '../rules/format-score';

export function MatchRow({ match, onPress }: { match: Match; onPress: () => void }): ReactElement {
    const { item, series, score } = match;
    const badge = useOwnershipBadge(item.id);
    return (
        <ItemRow
            item={item}
            aria-label={[item.name, series.name, formatScore(score), badge.label].join(', ')}
            onPress={onPress}
            trailing={
                <View style={styles.trailing}>
                    {badge.icon && <Icon name={badge.icon} size={19} color={badge.iconColor} />}
                    <Text
                        variant="footnoteStrong"
                        color="mutedForeground"
                        isCompact
                        isTabular
                        style={styles.score}
                    >
                        {formatScore(score)}
                    </Text>
                    <Icon name="chevron-forward" size={18} color="mutedForeground" />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    score: { minWidth: 32, textAlign: 'right' },
});
