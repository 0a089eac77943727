import type { User } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { CameraBadge } from '@/components/camera-badge';
import { offerSystemSettings } from '@/components/offer-system-settings';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { useServices } from '@/services/context';
import type { AvatarChange } from '../hooks/use-update-profile';

const AVATAR_PIXELS = 512;
const CROPPER_OPTIONS = { size: { width: AVATAR_PIXELS, height: AVATAR_PIXELS }, isCircular: true };

type AvatarPickerProps = {
    user: User;
    value: AvatarChange;
    onChange: (value: AvatarChange) => void;
};

export function AvatarPicker({ user, value, onChange }: AvatarPickerProps): ReactElement {
    const { t } = useTranslation('profile');
    const { photoPicker, imageEditor, systemSettings } = useServices();
    const avatarUrl = value === undefined ? user.avatarUrl : (value?.uri ?? null);

    async function pickAvatar(): Promise<void> {
        try {
            const result = await photoPicker.pickCroppedPhoto(CROPPER_OPTIONS);
            if (result.status === 'denied') await offerSystemSettings(systemSettings, 'gallery');
            if (result.status !== 'picked') return;
            onChange(
                await imageEditor.renderImage(result.images[0], {
                    maxSide: AVATAR_PIXELS,
                    format: 'jpeg',
                })
            );
        } catch (error) {
            showErrorToast(error);
        }
    }

    return (
        <View style={styles.picker}>
            <Touchable aria-label={t('edit.photo')} onPress={pickAvatar}>
                <Avatar user={{ handle: user.handle, avatarUrl }} size={104} />
                <CameraBadge offset={3} />
            </Touchable>
            <View style={styles.actions}>
                <Button
                    size="small"
                    variant="link"
                    label={t(avatarUrl ? 'edit.changePhoto' : 'edit.addPhoto')}
                    onPress={pickAvatar}
                />
                {avatarUrl && (
                    <Button
                        size="small"
                        variant="link"
                        label={t('edit.removePhoto')}
                        onPress={() => onChange(user.avatarUrl ? null : undefined)}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { alignItems: 'center', gap: 4, marginBottom: -8 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
});
