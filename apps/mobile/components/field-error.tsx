import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string }): ReactElement {
    // iOS has no live regions, so the message is announced explicitly.
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
    return (
        <View style={styles.row}>
            <Icon name="alert-circle" size={17} color="destructive" />
            <Text role="alert" variant="footnote" color="destructive" style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, message: { flex: 1 } });
