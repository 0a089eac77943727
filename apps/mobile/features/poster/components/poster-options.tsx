import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showActionSheet } from '@/components/action-sheet';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { POSTER_LAYOUTS, POSTER_SIZES, resolveLayoutName } from '../rules/poster';
import { BackgroundPicker } from './background-picker';
import { TitleRow } from './title-row';

export function PosterOptions({ state }: { state: PosterDraftState }): ReactElement {
    const { t } = useTranslation('poster');
    const { draft, pieces, content, updateDraft } = state;
    const layoutOptions = POSTER_LAYOUTS.map((layout) => ({
        value: layout,
        label: t(`layouts.${layout}`),
        isDisabled: resolveLayoutName(layout, pieces.length) !== layout,
    }));

    function showSizeMenu(): void {
        showActionSheet({
            title: t('builder.size'),
            actions: POSTER_SIZES.map((size) => ({
                label: t(`sizes.${size}`),
                isSelected: size === draft.size,
                onPress: () => updateDraft({ size }),
            })),
        });
    }

    return (
        <View style={styles.options}>
            <SegmentedControl
                options={layoutOptions}
                value={content.layout.name}
                onChange={(layout) => updateDraft({ layout })}
            />
            <BackgroundPicker
                value={draft.background}
                onChange={(background) => updateDraft({ background })}
            />
            <ListGroup>
                <TitleRow state={state} />
                <ListRow
                    title={t('builder.size')}
                    value={t(`sizes.${draft.size}`)}
                    onPress={showSizeMenu}
                />
                {draft.kind === 'series' && (
                    <SwitchRow
                        title={t('builder.showProgress')}
                        isOn={draft.showProgress}
                        onChange={(showProgress) => updateDraft({ showProgress })}
                    />
                )}
                <SwitchRow
                    title={t('builder.showHandle')}
                    isOn={draft.showHandle}
                    onChange={(showHandle) => updateDraft({ showHandle })}
                />
            </ListGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: 8 },
});
