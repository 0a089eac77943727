import { LIMITS, profileTextSchema, type User } from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/button';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField } from '@/components/form-text-field';
import { Header } from '@/components/header';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useRequireSignIn, useSessionStore } from '@/features/auth';
import { useCloseScreen } from '@/lib/use-close-screen';
import { type AvatarChange, useUpdateProfile } from '../hooks/use-update-profile';
import { AvatarPicker } from './avatar-picker';

export function ProfileForm({ user }: { user: User }): ReactElement {
    const { t } = useTranslation(['profile', 'common']);
    const closeScreen = useCloseScreen();
    const requireSignIn = useRequireSignIn();
    const update = useUpdateProfile();
    const [avatar, setAvatar] = useState<AvatarChange>(undefined);
    const { control, handleSubmit, setFocus, formState } = useForm({
        resolver: zodResolver(profileTextSchema),
        mode: 'onTouched',
        defaultValues: { displayName: user.displayName, bio: user.bio },
    });
    const releaseGuard = useDiscardGuard(formState.isDirty || avatar !== undefined);

    function closeForm(): void {
        releaseGuard();
        closeScreen();
    }

    const saveProfile = handleSubmit((text) => {
        Keyboard.dismiss();
        requireSignIn(() => {
            const isSameAccount = useSessionStore.getState().user?.id === user.id;
            if (isSameAccount) update.mutate({ ...text, avatar }, { onSuccess: closeForm });
        });
    });

    return (
        <Screen>
            <Header title={t('edit.title')} backKind="close">
                <Button
                    size="small"
                    label={t('common:save')}
                    isLoading={update.isPending}
                    onPress={() => saveProfile()}
                />
            </Header>
            <FormScrollView>
                <AvatarPicker user={user} value={avatar} onChange={setAvatar} />
                <FormTextField
                    control={control}
                    name="displayName"
                    label={t('edit.displayName')}
                    characterLimit={LIMITS.displayNameLength}
                    invalidMessage={t('edit.displayNameRule', { max: LIMITS.displayNameLength })}
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="next"
                    onSubmitEditing={() => setFocus('bio')}
                />
                <FormTextField
                    control={control}
                    name="bio"
                    label={t('edit.bio')}
                    placeholder={t('edit.bioPlaceholder')}
                    characterLimit={LIMITS.bioLength}
                    invalidMessage={t('common:tooLong', { max: LIMITS.bioLength })}
                    multiline
                />
                <Notice
                    icon="eye-outline"
                    message={t('edit.visibility', { handle: user.handle })}
                />
            </FormScrollView>
        </Screen>
    );
}
