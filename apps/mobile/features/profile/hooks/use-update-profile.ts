import type { ProfileUpdate, User } from '@boxling/contract';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '@/components/toast';
import { setCurrentUser } from '@/features/auth';
import { uploadImage } from '@/lib/upload-image';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import { updateProfile } from '../api';

/** A JPEG to upload, null to remove the avatar, or undefined to keep it. */
export type AvatarChange = LocalImage | null | undefined;

type ProfileChanges = Omit<ProfileUpdate, 'avatarUrl'> & { avatar?: AvatarChange };

/** Saves changes to the signed-in user's profile, and shows a toast on failure. */
export function useUpdateProfile(): UseMutationResult<User, unknown, ProfileChanges> {
    const { files } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        scope: { id: 'updateProfile' },
        mutationFn: async ({ avatar, ...fields }: ProfileChanges) => {
            const avatarUrl = avatar && (await uploadImage(files, avatar.uri)).url;
            return updateProfile({ ...fields, avatarUrl });
        },
        onSuccess: (user) => {
            setCurrentUser(user);
            // Posts, comments and lists hold copies of the name and avatar.
            queryClient.invalidateQueries();
        },
        onError: showErrorToast,
    });
}
