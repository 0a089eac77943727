import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, RADIUS, useTheme } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Logo } from './logo';
import { Text } from './text';
import { useIsShortWindow } from './use-is-short-window';

export type StateAction = { label: string; onPress: () => void };

export type EmptyStateProps = {
    /** Replaces the logo. */
    icon?: IconName;
    title: string;
    message?: string;
    action?: StateAction;
    secondaryAction?: StateAction;
    /** For use inside a list or scroll view: smaller, and with no scrolling of its own. */
    isInline?: boolean;
    /** Centres an inline state in its list. Not for one under a search field and its keyboard. */
    isCentered?: boolean;
};

export function EmptyState({
    icon,
    title,
    message,
    action,
    secondaryAction,
    isInline = false,
    isCentered = false,
}: EmptyStateProps): ReactElement {
    const styles = useStyles();
    const isShortWindow = useIsShortWindow();
    const content = (
        <View style={[styles.content, isCentered && styles.centered]}>
            <StateIllustration icon={icon} size={isInline || isShortWindow ? 112 : 184} />
            <Text role="heading" variant="title" isCentered style={styles.title}>
                {title}
            </Text>
            {message !== undefined && (
                <Text color="mutedForeground" isCentered style={styles.message}>
                    {message}
                </Text>
            )}
            {action && (
                <Button
                    label={action.label}
                    onPress={() => action.onPress()}
                    style={styles.action}
                />
            )}
            {secondaryAction && (
                <Button
                    variant="link"
                    label={secondaryAction.label}
                    onPress={() => secondaryAction.onPress()}
                />
            )}
        </View>
    );
    if (isInline) return content;
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
            {content}
        </ScrollView>
    );
}

function StateIllustration({ icon, size }: { icon?: IconName; size: number }): ReactElement {
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
            {icon ? (
                <Icon name={icon} size={size * 0.42} color="accent" />
            ) : (
                <>
                    <Logo
                        size={size * 0.54}
                        color={colors.accent}
                        faceColor={colors.accentBackground}
                    />
                    <View style={styles.sparkles}>
                        <Icon name="sparkles" size={size * 0.2} color="gold" />
                    </View>
                </>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    centered: { flexGrow: 1, justifyContent: 'center' },
    content: { alignItems: 'center', gap: 6, paddingHorizontal: 24, paddingVertical: 28 },
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accentBackground,
    },
    sparkles: { position: 'absolute', top: '7%', right: 0 },
    title: { marginTop: 16 },
    message: { maxWidth: 310 },
    action: { minWidth: 240, marginTop: 16 },
}));
