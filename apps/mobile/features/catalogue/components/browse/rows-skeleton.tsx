import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/list-group';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { RADIUS, SCREEN_MARGIN } from '@/theme';

const TITLE_WIDTHS = [110, 150, 90, 130, 120];

export function RowsSkeleton(): ReactElement {
    return (
        <SkeletonGroup style={styles.group}>
            <ListGroup>
                {TITLE_WIDTHS.map((width) => (
                    <View key={width} style={styles.row}>
                        <Skeleton width={48} height={48} radius={RADIUS.field} />
                        <View style={styles.lines}>
                            <Skeleton width={width} height={15} />
                            <Skeleton width={60} height={11} />
                        </View>
                    </View>
                ))}
            </ListGroup>
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    group: { marginHorizontal: SCREEN_MARGIN },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 14,
        paddingVertical: 9,
    },
    lines: { gap: 8 },
});
