import type { Author } from '@boxling/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { useIsLargeText } from '@/components/use-is-large-text';
import { AuthorLink, AuthorName } from '@/features/feed';
import { MIN_TOUCH_SIZE } from '@/theme';
import { SuspensionButton } from './suspension-button';

type AuthorRowProps = {
    /** Null for a deleted account. */
    author: Author | null;
    isSuspended: boolean;
    /** The line under the handle. */
    children: ReactNode;
};

export function AuthorRow({ author, isSuspended, children }: AuthorRowProps): ReactElement {
    const isStacked = useIsLargeText();
    return (
        <View style={[styles.row, styles.wrapping]}>
            <AuthorLink
                author={author}
                style={[styles.row, styles.fill, isStacked && styles.fullWidth]}
            >
                <Avatar user={author} size={40} />
                <View style={styles.fill}>
                    <AuthorName author={author} />
                    {children}
                </View>
            </AuthorLink>
            {author && <SuspensionButton key={author.id} user={author} isSuspended={isSuspended} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
    wrapping: { flexWrap: 'wrap' },
    fill: { flex: 1 },
    fullWidth: { minWidth: '100%' },
});
