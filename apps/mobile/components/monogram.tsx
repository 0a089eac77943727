import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useTheme } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

const BACKGROUND_COLORS: ColorName[] = [
    'tileBlue',
    'tilePurple',
    'tileGreen',
    'tileOrange',
    'tilePink',
];

/** Fills its parent, `size` points wide, with the first letter of `name` on a colour derived from it. */
export function Monogram({ name, size }: { name: string; size: number }): ReactElement {
    const { colors } = useTheme();
    const characters = Array.from(name);
    const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
    const colorName =
        name === '' ? undefined : BACKGROUND_COLORS[checksum % BACKGROUND_COLORS.length];
    return (
        <View
            style={[
                StyleSheet.absoluteFill,
                styles.frame,
                { backgroundColor: colors[colorName ?? 'tileGrey'] },
            ]}
        >
            {characters[0] ? (
                <Text
                    variant="title"
                    color="overlayForeground"
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
                >
                    {characters[0].toUpperCase()}
                </Text>
            ) : (
                <Icon name="person" size={size * 0.5} color="overlayForeground" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
