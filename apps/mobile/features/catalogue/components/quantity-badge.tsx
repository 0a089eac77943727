import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/badge';

/** The number of copies in the corner of an item's image, if there are several. */
export function QuantityBadge({ quantity }: { quantity: number }): ReactElement | null {
    if (quantity <= 1) return null;
    return <Badge label={`×${quantity}`} tone="solid" size="small" style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { position: 'absolute', right: 4, bottom: 4 } });
