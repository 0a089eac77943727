import type { Comment, Post } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { List } from '@/components/list';
import { PagedListFooter } from '@/components/paged-list-footer';
import { Text } from '@/components/text';
import { useBottomInset } from '@/components/use-bottom-inset';
import type { PagedQuery } from '@/lib/use-paged-query';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';
import { useKeyboardScroll } from '../../hooks/use-keyboard-scroll';
import { PostBody } from '../post/post-body';
import { RemovedRow } from '../removed-row';
import { CommentInput } from './comment-input';
import { CommentRow } from './comment-row';
import { CommentsPlaceholder } from './comments-placeholder';

const KEYBOARD_GAP = 12;
/** Relative to the first comment, so that the end of the post stays in view. */
const COMMENTS_SCROLL_TARGET = { offset: -200, skipFirstItemOffset: false, animated: true };

type PostThreadProps = {
    post: Post;
    comments: PagedQuery<Comment>;
    /** Scrolls to the comments once they have loaded. */
    showsComments: boolean;
};

function renderComment({ item }: { item: Comment }): ReactElement {
    return <CommentRow comment={item} />;
}

/** A post above its comments, with the input pinned above the keyboard. */
export function PostThread({ post, comments, showsComments }: PostThreadProps): ReactElement {
    const styles = useStyles();
    const bottomInset = useBottomInset();
    const listRef = useRef<FlashListRef<Comment>>(null);
    const [isListLoaded, setIsListLoaded] = useState(false);
    const [sentCount, setSentCount] = useState(0);
    const shouldRevealComments = showsComments && isListLoaded && comments.entries.length > 0;
    useKeyboardScroll(listRef);

    useEffect(() => {
        if (!shouldRevealComments) return;
        // The list measures its new rows in this frame, and clamps an offset past its end.
        const frameId = requestAnimationFrame(() =>
            listRef.current?.scrollToOffset(COMMENTS_SCROLL_TARGET)
        );
        return () => cancelAnimationFrame(frameId);
    }, [shouldRevealComments]);

    useEffect(() => {
        if (sentCount > 0) listRef.current?.scrollToEnd();
    }, [sentCount]);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the input's padding for the home indicator.
            keyboardVerticalOffset={Math.min(KEYBOARD_GAP - bottomInset, 0)}
            style={styles.thread}
        >
            <List
                ref={listRef}
                data={comments.entries}
                keyExtractor={(comment) => comment.id}
                renderItem={renderComment}
                onLoad={() => setIsListLoaded(true)}
                refreshing={comments.isRefreshing}
                onRefresh={comments.refresh}
                onEndReached={comments.loadMore}
                onEndReachedThreshold={2}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                ListHeaderComponent={<ThreadHeader post={post} />}
                ListEmptyComponent={<CommentsPlaceholder query={comments} />}
                ListFooterComponent={<PagedListFooter query={comments} />}
                contentContainerStyle={{ paddingBottom: 8 + (post.deleted ? bottomInset : 0) }}
            />
            {!post.deleted && (
                <CommentInput postId={post.id} onSent={() => setSentCount((count) => count + 1)} />
            )}
        </KeyboardAvoidingView>
    );
}

function ThreadHeader({ post }: { post: Post }): ReactElement {
    const { t } = useTranslation('feed');
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <>
            {post.deleted ? (
                <RemovedRow message={t('post.removed')} />
            ) : (
                <View style={styles.post}>
                    <PostBody
                        post={post}
                        onHidden={() => navigation.isFocused() && navigation.goBack()}
                    >
                        {post.text !== '' && (
                            <Text selectable style={styles.text}>
                                {post.text}
                            </Text>
                        )}
                    </PostBody>
                </View>
            )}
            <View style={styles.separator} />
            {post.commentCount > 0 && (
                <Text
                    role="heading"
                    variant="footnoteStrong"
                    color="mutedForeground"
                    style={styles.text}
                >
                    {t('comment.count', { count: post.commentCount })}
                </Text>
            )}
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    thread: { flex: 1 },
    post: { paddingBottom: 12 },
    text: { paddingTop: 12, paddingHorizontal: SCREEN_MARGIN },
    separator: { height: 1, backgroundColor: colors.separator },
}));
