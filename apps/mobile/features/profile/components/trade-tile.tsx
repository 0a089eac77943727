import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ItemImage } from '@/features/catalogue';
import { RADIUS } from '@/theme';
import type { TradeItem } from '../rules/trade-sections';

export function TradeTile({
    tradeItem,
    width,
}: {
    tradeItem: TradeItem;
    width: number;
}): ReactElement {
    const { t } = useTranslation('profile');
    const navigation = useNavigation();
    const { item, series, duplicateCount, isMatch } = tradeItem;
    const isSpare = duplicateCount > 0;
    return (
        <Touchable
            style={{ width }}
            onPress={() => navigation.navigate('Item', { itemId: item.id })}
        >
            <View style={styles.picture}>
                <ItemImage item={item} style={styles.image} />
                {duplicateCount > 1 && (
                    <Badge
                        size="small"
                        tone="solid"
                        label={`×${duplicateCount}`}
                        style={styles.count}
                    />
                )}
                {isMatch && (
                    <Badge
                        size="small"
                        tone="inset"
                        icon={isSpare ? 'heart' : 'swap-horizontal'}
                        iconColor={isSpare ? 'wishlist' : 'accent'}
                        label={t(isSpare ? 'trade.spares.badge' : 'trade.wanted.badge')}
                        style={styles.match}
                    />
                )}
            </View>
            <Text variant="footnoteStrong" isCompact numberOfLines={2}>
                {item.name}
            </Text>
            <Text variant="caption" color="mutedForeground" isCompact numberOfLines={2}>
                {series.name}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    picture: { aspectRatio: 1, marginBottom: 6 },
    image: { flex: 1, borderRadius: RADIUS.card },
    count: { position: 'absolute', top: 6, right: 6 },
    match: { position: 'absolute', bottom: 5, alignSelf: 'center', maxWidth: '100%' },
});
