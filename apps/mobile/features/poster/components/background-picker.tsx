import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '@/theme';
import { POSTER_PALETTES } from '../rules/palettes';
import { POSTER_BACKGROUNDS, type PosterBackground } from '../rules/poster';

type BackgroundPickerProps = {
    value: PosterBackground;
    onChange: (background: PosterBackground) => void;
};

/** Returns the gap that leaves half a swatch at the edge of a narrow window, as a cue to scroll. */
function computeSwatchGap(windowWidth: number): number {
    if (POSTER_BACKGROUNDS.length * MIN_TOUCH_SIZE + 2 * SCREEN_MARGIN <= windowWidth) return 0;
    const visibleWidth = windowWidth - SCREEN_MARGIN - MIN_TOUCH_SIZE / 2;
    return visibleWidth / Math.floor(visibleWidth / MIN_TOUCH_SIZE) - MIN_TOUCH_SIZE;
}

export function BackgroundPicker({ value, onChange }: BackgroundPickerProps): ReactElement {
    const { t } = useTranslation('poster');
    const styles = useStyles();
    const gap = computeSwatchGap(useWindowDimensions().width);
    const scrollRef = useRef<ScrollView>(null);

    function revealSelectedSwatch(): void {
        const isInSecondHalf = POSTER_BACKGROUNDS.indexOf(value) > POSTER_BACKGROUNDS.length / 2;
        if (isInSecondHalf) scrollRef.current?.scrollToEnd({ animated: false });
    }

    return (
        <ScrollView
            ref={scrollRef}
            onContentSizeChange={revealSelectedSwatch}
            horizontal
            role="radiogroup"
            aria-label={t('builder.background')}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[styles.row, { gap }]}
        >
            {POSTER_BACKGROUNDS.map((background) => {
                const palette = POSTER_PALETTES[background];
                return (
                    <Touchable
                        key={background}
                        role="radio"
                        aria-label={t(`backgrounds.${background}`)}
                        aria-checked={background === value}
                        onPress={() => onChange(background)}
                        style={[styles.ring, background === value && styles.selectedRing]}
                    >
                        <View
                            style={[
                                styles.swatch,
                                {
                                    backgroundColor: palette.background,
                                    borderColor: palette.accent,
                                },
                            ]}
                        />
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    scroll: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
    row: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SCREEN_MARGIN },
    ring: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        padding: 3,
        borderRadius: RADIUS.pill,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    selectedRing: { borderColor: colors.foreground },
    swatch: { flex: 1, borderRadius: RADIUS.pill, borderWidth: 1 },
}));
