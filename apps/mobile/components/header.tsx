import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';
import { CompactTextContext } from './compact-text-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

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
    // Equal sides centre the title in the bar. Large text needs all the room between the controls.
    const isLargeText = useIsLargeText();
    const sideStyle = isLargeText ? styles.fittedSide : styles.equalSide;
    const centeredTitleStyle = children ? styles.narrowTitle : styles.title;
    return (
        <View style={styles.bar}>
            <View style={sideStyle}>
                <BackButton kind={backKind} onPress={onBack} />
            </View>
            {title !== undefined && (
                <Text
                    role="heading"
                    variant="headline"
                    isCentered
                    isCompact
                    numberOfLines={2}
                    style={isLargeText ? styles.fillingTitle : centeredTitleStyle}
                >
                    {title}
                </Text>
            )}
            <View style={[sideStyle, styles.actions]}>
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
    const isLargeText = useIsLargeText();
    return (
        <View style={[styles.bar, styles.tabBar, isLargeText && styles.wrappingBar]}>
            <Text
                role="heading"
                variant="largeTitle"
                isCompact
                numberOfLines={1}
                style={!isLargeText && styles.fillingTitle}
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
        justifyContent: 'space-between',
        gap: 4,
        paddingVertical: 4,
        paddingHorizontal: SCREEN_MARGIN - 2,
    },
    tabBar: { paddingHorizontal: SCREEN_MARGIN },
    wrappingBar: { flexWrap: 'wrap', alignContent: 'center' },
    equalSide: { flex: 1, minWidth: MIN_TOUCH_SIZE },
    fittedSide: { minWidth: MIN_TOUCH_SIZE },
    actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
    title: { flexShrink: 1 },
    narrowTitle: { maxWidth: '50%' },
    fillingTitle: { flex: 1 },
});
