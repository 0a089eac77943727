import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { createThemedStyles, RADIUS, SCREEN_MARGIN } from '@/theme';
import type { ImportPlan } from '../rules/import-plan';

export type PreviewTab = keyof ImportPlan;

export const PREVIEW_TABS: PreviewTab[] = ['added', 'changed', 'ambiguous', 'skipped'];

type PreviewTabsProps = {
    counts: Record<PreviewTab, number>;
    value: PreviewTab;
    onChange: (tab: PreviewTab) => void;
};

export function PreviewTabs({ counts, value, onChange }: PreviewTabsProps): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View role="tablist" style={styles.tabs}>
            {PREVIEW_TABS.map((tab) => {
                const isSelected = tab === value;
                const label = t(`tabs.${tab}`);
                return (
                    <Touchable
                        key={tab}
                        role="tab"
                        aria-label={`${label}: ${counts[tab]}`}
                        aria-selected={isSelected}
                        onPress={() => onChange(tab)}
                        style={[
                            styles.tab,
                            isLargeText && styles.halfWidth,
                            isSelected && styles.selected,
                        ]}
                    >
                        <Text
                            variant="title"
                            color={isSelected ? 'inverseForeground' : 'foreground'}
                            isCompact
                            isTabular
                        >
                            {counts[tab]}
                        </Text>
                        <Text
                            variant="captionStrong"
                            color={isSelected ? 'inverseForeground' : 'mutedForeground'}
                            isCentered
                            isCompact
                        >
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    tabs: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 6,
        paddingTop: 4,
        paddingBottom: 12,
        paddingHorizontal: SCREEN_MARGIN,
    },
    tab: {
        flexGrow: 1,
        minWidth: '20%',
        paddingHorizontal: 4,
        alignItems: 'center',
        paddingVertical: 10,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    halfWidth: { flexBasis: '45%', paddingVertical: 4 },
    selected: { backgroundColor: colors.foreground },
}));
