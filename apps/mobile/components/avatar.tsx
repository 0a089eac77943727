import type { User } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme';
import { Monogram } from './monogram';
import { RemoteImage } from './remote-image';

type AvatarProps = {
    /** Null for a deleted account. */
    user: Pick<User, 'handle' | 'avatarUrl'> | null;
    size: number;
};

export function Avatar({ user, size }: AvatarProps): ReactElement {
    const { colors } = useTheme();
    return (
        <RemoteImage
            url={user?.avatarUrl}
            fallback={<Monogram name={user?.handle ?? ''} size={size} />}
            style={{
                width: size,
                height: size,
                borderRadius: size / 2,
                backgroundColor: colors.separator,
            }}
        />
    );
}
