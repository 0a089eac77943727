import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

export type TabOption<Value> = { value: Value; label: string; isDisabled?: boolean };

export type TabsProps<Value> = {
    options: readonly TabOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
    options,
    value,
    onChange,
    style,
}: TabsProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="tablist" style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        disabled={option.isDisabled}
                        onPress={() => onChange(option.value)}
                        style={styles.touchArea}
                    >
                        <View style={[styles.segment, isSelected && styles.selected]}>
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

const useStyles = createThemedStyles((colors) => ({
    track: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.separator },
    touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderRadius: RADIUS.field - 3,
    },
    selected: { backgroundColor: colors.selectedSegment },
    label: { fontSize: 14, lineHeight: 18 },
}));
