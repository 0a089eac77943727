import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/list-group';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { RADIUS, SCREEN_MARGIN } from '@/theme';

const TITLE_WIDTHS = [132, 96, 156, 112];

export function RowsSkeleton(): ReactElement {
    return (
        <SkeletonGroup style={styles.group}>
            <ListGroup>
                {TITLE_WIDTHS.map((width) => (
                    <View key={width} style={styles.row}>
                        <Skeleton width={54} height={54} radius={RADIUS.field} />
                        <View style={styles.text}>
                            <Skeleton width={width} height={14} />
                            <Skeleton width={64} height={11} />
                        </View>
                    </View>
                ))}
            </ListGroup>
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    group: { flex: 1, paddingHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 14,
        paddingVertical: 9,
    },
    text: { gap: 8 },
});
