import { LIMITS } from '@boxling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { TextInput } from '@/components/text-input';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useCurrentUser, useRequireSignIn } from '@/features/auth';
import {
    getDuplicateCount,
    getOwnership,
    setQuantity,
    toggleOwned,
    useOwnership,
} from '@/features/ownership';
import { useServices } from '@/services/context';
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme';

/** A stepper whose number can also be typed. Each typed digit applies at once. */
export function QuantityRow({ itemId }: { itemId: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const { haptics } = useServices();
    const isLargeText = useIsLargeText();
    const isSignedIn = useCurrentUser() !== null;
    const requireSignIn = useRequireSignIn();
    const ownership = useOwnership(itemId);
    const spareCount = getDuplicateCount(ownership);
    const [isInputEmpty, setIsInputEmpty] = useState(false);

    function stepQuantity(step: number): void {
        haptics.playImpact();
        setIsInputEmpty(false);
        if (isSignedIn) setQuantity(itemId, getOwnership(itemId).quantity + step);
        // Marking keeps a quantity that the account turns out to have after sign-in.
        else requireSignIn(() => toggleOwned(itemId, true));
    }

    function enterQuantity(text: string): void {
        setIsInputEmpty(text === '');
        if (/^\d+$/.test(text)) setQuantity(itemId, Number(text));
    }

    return (
        <ListRow
            title={t('item.quantity')}
            titleVariant="bodyStrong"
            subtitle={
                spareCount > 0 ? t('item.spareCount', { count: spareCount }) : t('item.noSpares')
            }
            style={isLargeText && styles.stacked}
            trailing={
                <View style={[styles.stepper, isLargeText && styles.stackedStepper]}>
                    <IconButton
                        icon="remove"
                        label={t('item.decrease')}
                        background="inset"
                        disabled={ownership.quantity === 0}
                        onPress={() => stepQuantity(-1)}
                    />
                    <TextInput
                        aria-label={t('item.quantity')}
                        aria-live="polite"
                        value={isInputEmpty ? '' : String(ownership.quantity)}
                        readOnly={!isSignedIn}
                        inputMode="numeric"
                        enterKeyHint="done"
                        selectTextOnFocus
                        maxLength={String(LIMITS.quantity).length}
                        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                        onChangeText={enterQuantity}
                        onBlur={() => setIsInputEmpty(false)}
                        style={styles.input}
                    />
                    <IconButton
                        icon="add"
                        label={t('item.increase')}
                        background="inset"
                        disabled={ownership.quantity === LIMITS.quantity}
                        onPress={() => stepQuantity(1)}
                    />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    stacked: { flexWrap: 'wrap' },
    stackedStepper: { width: '100%' },
    input: {
        width: MIN_TOUCH_SIZE,
        fontFamily: FONTS.semiBold,
        fontSize: 17,
        fontVariant: ['tabular-nums'],
        textAlign: 'center',
    },
});
