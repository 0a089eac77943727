import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export type TabsProps<Value> = {
    options: readonly { value: Value; label: string; isDisabled?: boolean }[];
    value: Value;
    onChange: (value: Value) => void;
    style?: StyleProp<ViewStyle>;
};

type TabStyles = {
    list: ViewStyle;
    touchArea: ViewStyle;
    tab: ViewStyle;
    selectedTab: ViewStyle;
    label?: TextStyle;
};

/** The behaviour that `SegmentedControl` and `UnderlineTabs` share. */
export function TabList<Value extends string>({
    options,
    value,
    onChange,
    style,
    styles,
}: TabsProps<Value> & { styles: TabStyles }): ReactElement {
    const widthStyle = useIsLargeText() ? widthStyles.byLabel : widthStyles.equal;
    return (
        <View role="tablist" style={[styles.list, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        disabled={option.isDisabled}
                        onPress={() => onChange(option.value)}
                        style={[styles.touchArea, widthStyle]}
                    >
                        <View style={[styles.tab, isSelected && styles.selectedTab]}>
                            <Text
                                variant="bodyStrong"
                                color={isSelected ? 'foreground' : 'mutedForeground'}
                                isCentered
                                isCompact
                                style={styles.label}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const widthStyles = StyleSheet.create({
    equal: { flex: 1 },
    byLabel: { flexGrow: 1, flexShrink: 1 },
});
