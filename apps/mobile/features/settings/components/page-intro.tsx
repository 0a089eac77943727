import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';

export function PageIntro({ title, text }: { title: string; text: string }): ReactElement {
    return (
        <View style={styles.intro}>
            <Text role="heading" variant="largeTitle" isCompact>
                {title}
            </Text>
            <Text color="mutedForeground">{text}</Text>
        </View>
    );
}

const styles = StyleSheet.create({ intro: { gap: 4, paddingTop: 8 } });
