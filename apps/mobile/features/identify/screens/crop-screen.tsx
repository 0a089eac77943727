import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import type { LocalImage } from '@/services/types';
import { ColorSchemeContext } from '@/theme';
import { CropEditor } from '../components/crop-editor';
import { PermissionState } from '../components/permission-state';
import { type PhotoSource, usePhotoSource } from '../hooks/use-photo-source';

export type CropParams = { photo: LocalImage; source: PhotoSource; hasRejectedMatches?: boolean };

export function CropScreen({ route }: StaticScreenProps<CropParams>): ReactElement {
    const { t } = useTranslation('identify');
    const navigation = useNavigation();
    const { photo, source, hasRejectedMatches = false } = route.params;
    // Navigating to the focused screen replaces its params.
    const { pickPhoto, deniedSource } = usePhotoSource((nextPhoto, nextSource) =>
        navigation.navigate('IdentifyCrop', { photo: nextPhoto, source: nextSource })
    );

    return (
        <ColorSchemeContext value="dark">
            {deniedSource ? (
                <Screen>
                    <Header backKind="close" />
                    <PermissionState deniedSource={deniedSource} onPickPhoto={pickPhoto} />
                </Screen>
            ) : (
                <CropEditor
                    key={photo.uri}
                    photo={photo}
                    hasRejectedMatches={hasRejectedMatches}
                    retakeAction={{
                        label: t(`${source}.retake`),
                        onPress: () => pickPhoto(source),
                    }}
                    onMatched={(result) =>
                        navigation.navigate('IdentifyMatches', { photo, source, result })
                    }
                />
            )}
        </ColorSchemeContext>
    );
}
