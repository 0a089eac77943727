import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '@/components/form-scroll-view';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/components/use-is-short-window';
import { PALETTES } from '@/theme';

type StepLayoutProps = { title: string; message: string; emphasis?: string; children: ReactNode };

export function StepLayout({ title, message, emphasis, children }: StepLayoutProps): ReactElement {
    const isShort = useIsShortWindow();
    return (
        <FormScrollView contentContainerStyle={[styles.content, isShort && styles.shortContent]}>
            <Logo
                size={isShort ? 52 : 76}
                color={PALETTES.dark.foreground}
                faceColor={PALETTES.light.accent}
            />
            <View>
                <Text role="heading" variant="largeTitle" isCompact style={styles.title}>
                    {title}
                </Text>
                <Text variant="label" style={styles.message}>
                    {message}
                </Text>
                {emphasis !== undefined && (
                    <Text variant="headline" isCompact>
                        {emphasis}
                    </Text>
                )}
            </View>
            {children}
        </FormScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: 24, paddingTop: '9%', paddingHorizontal: 24 },
    shortContent: { gap: 16, paddingTop: 4 },
    title: { marginBottom: 10, fontSize: 32, lineHeight: 38 },
    message: { lineHeight: 24, opacity: 0.75 },
});
