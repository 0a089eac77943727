import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/list-row';
import { Text } from '@/components/text';
import type { ColorName } from '@/theme';

type ExplanationRowProps = { icon: IconName; color: ColorName; title: string; text: string };

/** A titled paragraph in a group. Unlike a `ListRow`, it never truncates its text. */
export function ExplanationRow({ icon, color, title, text }: ExplanationRowProps): ReactElement {
    return (
        <View accessible style={styles.row}>
            <IconTile icon={icon} color={color} />
            <View style={styles.text}>
                <Text variant="headline">{title}</Text>
                <Text color="mutedForeground">{text}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, padding: 14 },
    text: { flex: 1, gap: 2, paddingTop: 3 },
});
