import type { Post } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';
import { RemovedRow } from '../removed-row';
import { PostBody } from './post-body';

const MAX_TEXT_LINES = 6;

export function PostCard({ post }: { post: Post }): ReactElement {
    const { t } = useTranslation('feed');
    const styles = useStyles();
    const navigation = useNavigation();
    const { id: postId, text, commentCount } = post;

    if (post.deleted) {
        return (
            <View style={styles.card}>
                <RemovedRow message={t('post.removed')} />
            </View>
        );
    }
    return (
        <View role="article" style={styles.card}>
            <PostBody post={post}>
                {text !== '' && (
                    <Touchable
                        hitSlop={{ bottom: 11 }}
                        onPress={() => navigation.navigate('Post', { postId })}
                        style={styles.text}
                    >
                        <Text numberOfLines={MAX_TEXT_LINES}>{text}</Text>
                    </Touchable>
                )}
            </PostBody>
            <Touchable
                onPress={() => navigation.navigate('Post', { postId, showsComments: true })}
                style={styles.comments}
            >
                <Icon name="chatbubble-outline" size={24} />
                <Text variant="bodyStrong" style={styles.commentCount}>
                    {commentCount > 0
                        ? t('comment.count', { count: commentCount })
                        : t('comment.add')}
                </Text>
            </Touchable>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { borderBottomWidth: 1, borderBottomColor: colors.separator },
    text: { paddingTop: 12, paddingHorizontal: SCREEN_MARGIN },
    comments: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: SCREEN_MARGIN,
    },
    commentCount: { flex: 1 },
}));
