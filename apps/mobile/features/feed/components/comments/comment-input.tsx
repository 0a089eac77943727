import { commentWriteSchema, countCodePoints, LIMITS } from '@boxling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { BottomBar } from '@/components/bottom-bar';
import { CharacterCounter } from '@/components/character-counter';
import { FieldError } from '@/components/field-error';
import { IconButton } from '@/components/icon-button';
import { TextInput } from '@/components/text-input';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useCurrentUser, useRequireSignIn } from '@/features/auth';
import { createThemedStyles, MAX_FONT_SCALE, MIN_TOUCH_SIZE, useTheme } from '@/theme';
import { useSendComment } from '../../hooks/use-send-comment';

const COUNTER_THRESHOLD = LIMITS.commentLength - 100;
const LINE_HEIGHT = 20;
const VERTICAL_PADDING = 12;

type CommentInputProps = { postId: string; onSent: () => void };

/** A visitor can type too: Send then asks for sign-in first. */
export function CommentInput({ postId, onSent }: CommentInputProps): ReactElement {
    const { t } = useTranslation(['feed', 'common']);
    const { colors } = useTheme();
    const styles = useStyles();
    const user = useCurrentUser();
    const requireSignIn = useRequireSignIn();
    const { mutate, isPending } = useSendComment(postId);
    const [text, setText] = useState('');
    const { data: body } = commentWriteSchema.safeParse({ text });
    const isLargeText = useIsLargeText();
    const { fontScale } = useWindowDimensions();
    const singleLineHeight =
        LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE.title) + 2 * VERTICAL_PADDING;
    useDiscardGuard(text.trim() !== '');

    function sendComment(): void {
        if (!body) return;
        mutate(body, {
            onSuccess: () => {
                // Keeps what was typed during the request.
                setText((currentText) =>
                    currentText.startsWith(text) ? currentText.slice(text.length) : currentText
                );
                onSent();
            },
        });
    }

    return (
        <BottomBar style={styles.bar}>
            <LengthStatus text={text} />
            {user && !isLargeText && (
                <View style={styles.avatar}>
                    <Avatar user={user} size={32} />
                </View>
            )}
            <TextInput
                multiline
                maxFontSizeMultiplier={MAX_FONT_SCALE.title}
                aria-label={t('comment.add')}
                placeholder={t('comment.add')}
                value={text}
                onChangeText={setText}
                style={[styles.input, text === '' && { height: singleLineHeight }]}
            />
            {isPending ? (
                <ActivityIndicator
                    aria-label={t('comment.sending')}
                    color={colors.foreground}
                    style={styles.spinner}
                />
            ) : (
                <IconButton
                    icon="arrow-up"
                    label={t('comment.send')}
                    color="inverseForeground"
                    background="foreground"
                    disabled={!body}
                    onPress={() => requireSignIn(sendComment)}
                />
            )}
        </BottomBar>
    );
}

function LengthStatus({ text }: { text: string }): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles();
    const length = countCodePoints(text);
    if (length < COUNTER_THRESHOLD) return null;
    return (
        <View style={styles.lengthStatus}>
            <View style={styles.lengthError}>
                {length > LIMITS.commentLength && (
                    <FieldError message={t('tooLong', { max: LIMITS.commentLength })} />
                )}
            </View>
            <CharacterCounter text={text} limit={LIMITS.commentLength} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { flexWrap: 'wrap', alignItems: 'flex-end', gap: 8, paddingRight: 12 },
    avatar: { height: MIN_TOUCH_SIZE, justifyContent: 'center', marginRight: 2 },
    lengthStatus: { width: '100%', flexDirection: 'row', gap: 8, paddingRight: 4 },
    lengthError: { flex: 1 },
    input: {
        flex: 1,
        maxHeight: 124,
        paddingTop: VERTICAL_PADDING,
        paddingBottom: VERTICAL_PADDING,
        paddingHorizontal: 16,
        borderRadius: MIN_TOUCH_SIZE / 2,
        backgroundColor: colors.background,
    },
    spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
