import type { Author } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

type AuthorProps = {
    /** Null for a deleted account. */
    author: Author | null;
};

type AuthorLinkProps = AuthorProps & {
    children: ReactNode;
    /** The accessibility label, when `children` has no text. */
    label?: string;
    style?: StyleProp<ViewStyle>;
};

/** Opens the author's profile, if there is one. */
export function AuthorLink({ author, children, label, style }: AuthorLinkProps): ReactElement {
    const navigation = useNavigation();
    if (!author) return <View style={style}>{children}</View>;
    return (
        <Touchable
            role="link"
            aria-label={label}
            onPress={() => navigation.navigate('Profile', { userId: author.id })}
            style={style}
        >
            {children}
        </Touchable>
    );
}

export function AuthorName({ author }: AuthorProps): ReactElement {
    const { t } = useTranslation('feed');
    return (
        <Text
            variant="bodyStrong"
            color={author ? 'foreground' : 'mutedForeground'}
            numberOfLines={1}
        >
            {author?.handle ?? t('deletedAccount')}
        </Text>
    );
}
