import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showActionSheet } from '@/components/action-sheet';
import { CharacterCounter } from '@/components/character-counter';
import { FieldError } from '@/components/field-error';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { isTitleTooLong } from '../rules/draft';
import { POSTER_LAYOUTS, POSTER_SIZES, resolveLayoutName } from '../rules/poster';
import { BackgroundPicker } from './background-picker';

function TitleRow({
    state: { draft, defaultTitle, updateDraft },
}: {
    state: PosterDraftState;
}): ReactElement {
    const { t } = useTranslation(['poster', 'common']);
    return (
        <View style={styles.titleField}>
            <View style={styles.titleRow}>
                <Text variant="label" color="mutedForeground">
                    {t('builder.posterTitle')}
                </Text>
                <TextInput
                    aria-label={t('builder.posterTitle')}
                    value={draft.title}
                    placeholder={defaultTitle}
                    returnKeyType="done"
                    onChangeText={(title) => updateDraft({ title })}
                    style={styles.titleInput}
                />
                <CharacterCounter text={draft.title} limit={LIMITS.posterTitleLength} />
            </View>
            {isTitleTooLong(draft.title) && (
                <View style={styles.titleError}>
                    <FieldError message={t('common:tooLong', { max: LIMITS.posterTitleLength })} />
                </View>
            )}
        </View>
    );
}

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
    titleField: { paddingHorizontal: 14 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    titleInput: { flex: 1, minHeight: 50, fontSize: 17 },
    titleError: { paddingBottom: 10 },
});
