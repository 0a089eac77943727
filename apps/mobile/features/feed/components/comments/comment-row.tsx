import type { Comment } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';
import { useCommentMenu } from '../../hooks/use-content-menu';
import { AuthorLink, AuthorName } from '../author-link';
import { RelativeTime } from '../relative-time';
import { RemovedRow } from '../removed-row';

export function CommentRow({ comment }: { comment: Comment }): ReactElement {
    const { t } = useTranslation('feed');
    const openMenu = useCommentMenu(comment);
    const { author } = comment;
    if (comment.deleted) return <RemovedRow message={t('comment.removed')} />;
    return (
        <View role="listitem" style={styles.row}>
            <AuthorLink author={author} label={author?.handle ?? undefined} style={styles.avatar}>
                <Avatar user={author} size={32} />
            </AuthorLink>
            <View style={styles.content}>
                <View style={styles.byline}>
                    <AuthorName author={author} />
                    <RelativeTime timestamp={comment.createdAt} />
                </View>
                <Text selectable>{comment.text}</Text>
            </View>
            <IconButton
                icon="ellipsis-horizontal"
                label={t('comment.menu')}
                color="mutedForeground"
                background="none"
                onPress={openMenu}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        paddingVertical: 8,
        paddingLeft: SCREEN_MARGIN - 2,
        paddingRight: 4,
    },
    avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, paddingTop: 4, paddingLeft: 2 },
    content: { flex: 1 },
    byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
