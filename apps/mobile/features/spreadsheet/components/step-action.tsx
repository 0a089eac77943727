import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button, type ButtonProps } from '@/components/button';
import { Text } from '@/components/text';

/** The main button of an import step, with an optional line of text above it. */
export function StepAction({
    hint,
    ...buttonProps
}: ButtonProps & { hint?: string }): ReactElement {
    return (
        <BottomBar style={styles.bar}>
            {hint !== undefined && (
                <Text
                    aria-live="polite"
                    variant="footnote"
                    color="mutedForeground"
                    isCentered
                    isCompact
                >
                    {hint}
                </Text>
            )}
            <Button {...buttonProps} />
        </BottomBar>
    );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'column', alignItems: 'stretch' } });
