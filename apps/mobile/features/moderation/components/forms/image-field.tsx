import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type SheetAction, showActionSheet } from '@/components/action-sheet';
import { CameraBadge } from '@/components/camera-badge';
import { RemoteImage } from '@/components/remote-image';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, RADIUS } from '@/theme';
import { useImagePicker } from '../../hooks/use-image-picker';
import { type DraftImage, getDraftUri } from '../../rules/forms';
import { AddImagePrompt } from './add-image-prompt';

const CROP_SIZES = { logo: { width: 512, height: 512 }, cover: { width: 1500, height: 1000 } };

type ImageFieldProps = {
    kind: keyof typeof CROP_SIZES;
    value: DraftImage | null;
    onChange: (value: DraftImage | null) => void;
};

export function ImageField({ kind, value, onChange }: ImageFieldProps): ReactElement {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    const { listSources } = useImagePicker(([image]) => onChange(image));
    const label = value ? t(`images.${kind}.change`) : t(`images.${kind}.add`);

    function openMenu(): void {
        const removal: SheetAction = {
            label: t('images.remove'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange(null),
        };
        showActionSheet({
            title: label,
            actions: listSources(CROP_SIZES[kind], 1).concat(value ? removal : []),
        });
    }

    return (
        <Touchable aria-label={label} onPress={openMenu} style={styles[kind]}>
            {value ? (
                <>
                    <RemoteImage
                        url={getDraftUri(value)}
                        size="large"
                        contentFit={kind === 'logo' ? 'contain' : 'cover'}
                        style={styles.image}
                    />
                    <CameraBadge offset={8} />
                </>
            ) : (
                <AddImagePrompt label={label} />
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    logo: { width: 120, height: 120, alignSelf: 'center' },
    cover: { aspectRatio: CROP_SIZES.cover.width / CROP_SIZES.cover.height },
    image: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
