import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CharacterCounter } from '@/components/character-counter';
import { FieldError } from '@/components/field-error';
import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { useIsLargeText } from '@/components/use-is-large-text';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { isTitleTooLong } from '../rules/draft';

export function TitleRow({ state }: { state: PosterDraftState }): ReactElement {
    const { t } = useTranslation(['poster', 'common']);
    const { draft, defaultTitle, updateDraft } = state;
    const isStacked = useIsLargeText();
    const input = (
        <TextInput
            aria-label={t('builder.posterTitle')}
            value={draft.title}
            placeholder={defaultTitle}
            returnKeyType="done"
            onChangeText={(title) => updateDraft({ title })}
            style={[styles.input, isStacked ? styles.stackedInput : styles.inlineInput]}
        />
    );
    return (
        <View style={styles.field}>
            <View style={[styles.row, isStacked && styles.stackedRow]}>
                <Text variant="label" color="mutedForeground">
                    {t('builder.posterTitle')}
                </Text>
                {!isStacked && input}
                <CharacterCounter text={draft.title} limit={LIMITS.posterTitleLength} />
            </View>
            {isStacked && input}
            {isTitleTooLong(draft.title) && (
                <View style={styles.error}>
                    <FieldError message={t('common:tooLong', { max: LIMITS.posterTitleLength })} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { paddingHorizontal: 14 },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
    stackedRow: { paddingTop: 8 },
    input: { minHeight: 50, fontSize: 17 },
    stackedInput: { marginBottom: 8 },
    inlineInput: { flex: 1 },
    error: { paddingBottom: 10 },
});
