import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemImage } from '@/features/catalogue';
import type { TradeSection } from '../rules/trade-sections';
import { ShortcutRow } from './shortcut-row';

const THUMBNAIL_COUNT = 2;

type TradeMatchesProps = { section: TradeSection; onPress: () => void };

/** "Has 2 spares that you want" or "Wants 1 of your spares"; nothing without a match. */
export function TradeMatches({ section, onPress }: TradeMatchesProps): ReactElement | null {
    const { t } = useTranslation('profile');
    const matches = section.items.filter(({ isMatch }) => isMatch);
    if (matches.length === 0) return null;
    return (
        <ShortcutRow
            title={t(`trade.${section.kind}.matches`, { count: matches.length })}
            onPress={onPress}
            leading={
                <View style={styles.thumbnails}>
                    {matches.slice(0, THUMBNAIL_COUNT).map(({ item }) => (
                        <ItemImage key={item.id} item={item} style={styles.thumbnail} />
                    ))}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    thumbnails: { flexDirection: 'row', gap: 6, marginLeft: -5 },
    thumbnail: { width: 40, height: 40, borderRadius: 10 },
});
