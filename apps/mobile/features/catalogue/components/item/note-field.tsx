import { countCodePoints, LIMITS, truncateCodePoints } from '@boxling/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { CharacterCounter } from '@/components/character-counter';
import { FieldError } from '@/components/field-error';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { useCurrentUser, useRequireSignIn } from '@/features/auth';
import { setNote, useOwnership } from '@/features/ownership';

const SAVE_DELAY_MS = 400;

/** The private note of an item. It saves itself after a pause in typing, on blur and on unmount. */
export function NoteField({ itemId }: { itemId: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const user = useCurrentUser();
    const requireSignIn = useRequireSignIn();
    const { note } = useOwnership(itemId);
    const [isEditing, setIsEditing] = useState(false);
    const [draft, setDraft] = useState<string | null>(null);
    const isTooLong = countCodePoints(draft ?? '') > LIMITS.noteLength;
    const saveNote = useDebouncedCallback(setNote, SAVE_DELAY_MS);
    useEffect(() => () => saveNote.flush(), [saveNote]);

    function changeDraft(text: string): void {
        setDraft(text);
        saveNote(itemId, truncateCodePoints(text, LIMITS.noteLength));
    }

    function finishEditing(): void {
        saveNote.flush();
        if (!isTooLong) setDraft(null);
        setIsEditing(false);
    }

    if (!user) {
        return (
            <ListRow
                title={t('item.note')}
                titleVariant="bodyStrong"
                subtitle={t('item.noteSignIn')}
                onPress={() => requireSignIn(() => setIsEditing(true))}
            />
        );
    }
    return (
        <View style={styles.field}>
            <View style={styles.labelRow}>
                <Text variant="footnote" color="mutedForeground">
                    {t('item.note')}
                </Text>
                {isEditing && <CharacterCounter text={draft ?? note} limit={LIMITS.noteLength} />}
            </View>
            <TextInput
                aria-label={t('item.note')}
                placeholder={t('item.notePlaceholder')}
                multiline
                autoFocus={isEditing}
                value={draft ?? note}
                onChangeText={changeDraft}
                onFocus={() => setIsEditing(true)}
                onBlur={finishEditing}
                style={styles.input}
            />
            {isTooLong && (
                <FieldError message={t('item.noteTooLong', { max: LIMITS.noteLength })} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 2, paddingTop: 10, paddingBottom: 6, paddingHorizontal: 14 },
    labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
    input: { fontSize: 15, textAlignVertical: 'top' },
});
