import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';
import { CompactTextContext } from './compact-text-context';
import { IconButton } from './icon-button';
import { Text } from './text';

export const HEADER_HEIGHT = 56;

type BackButtonProps = { kind?: 'back' | 'close'; onPress?: () => void };

export function BackButton({ kind = 'back', onPress }: BackButtonProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon={kind === 'back' ? 'chevron-back' : 'close'}
            label={t(kind)}
            onPress={onPress ?? (() => navigation.goBack())}
        />
    );
}

type HeaderProps = {
    title?: string;
    backKind?: BackButtonProps['kind'];
    /** Replaces `navigation.goBack`. */
    onBack?: () => void;
    /** Controls at the trailing edge. */
    children?: ReactNode;
};

/** The bar of a pushed screen: a back or close button, a centred title and actions. */
export function Header({ title, backKind, onBack, children }: HeaderProps): ReactElement {
    return (
        <View style={styles.bar}>
            <View style={styles.side}>
                <BackButton kind={backKind} onPress={onBack} />
            </View>
            {title !== undefined && (
                <Text
                    role="heading"
                    variant="headline"
                    isCompact
                    numberOfLines={1}
                    style={children ? styles.narrowTitle : styles.title}
                >
                    {title}
                </Text>
            )}
            <View style={[styles.side, styles.actions]}>
                <CompactTextContext value>{children}</CompactTextContext>
            </View>
        </View>
    );
}

/** The large title of a tab, with actions at the trailing edge. */
export function TabHeader({
    title,
    children,
}: {
    title: string;
    children?: ReactNode;
}): ReactElement {
    return (
        <View style={[styles.bar, styles.tabBar]}>
            <Text
                role="heading"
                variant="largeTitle"
                isCompact
                numberOfLines={1}
                style={styles.largeTitle}
            >
                {title}
            </Text>
            <View style={styles.actions}>
                <CompactTextContext value>{children}</CompactTextContext>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: HEADER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: SCREEN_MARGIN - 2,
    },
    tabBar: { paddingHorizontal: SCREEN_MARGIN },
    side: { flex: 1, minWidth: MIN_TOUCH_SIZE },
    actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
    title: { flexShrink: 1 },
    narrowTitle: { maxWidth: '50%' },
    largeTitle: { flex: 1 },
});
