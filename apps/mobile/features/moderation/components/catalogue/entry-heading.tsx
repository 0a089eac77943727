import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { SCREEN_MARGIN } from '@/theme';

type EntryHeadingProps = { image: ReactNode; name: string; summary: string };

export function EntryHeading({ image, name, summary }: EntryHeadingProps): ReactElement {
    return (
        <View style={styles.heading}>
            {image}
            <View style={styles.text}>
                <Text role="heading" variant="title" isCompact numberOfLines={3}>
                    {name}
                </Text>
                <Text variant="footnote" color="mutedForeground" isCompact numberOfLines={2}>
                    {summary}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        padding: SCREEN_MARGIN,
        paddingTop: 4,
    },
    text: { flex: 1, gap: 2 },
});
