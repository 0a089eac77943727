import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { CompactTextContext } from '@/components/compact-text-context';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { useToastsAtTop } from '@/components/toast';
import { SCREEN_MARGIN } from '@/theme';
import type { PhotoSource } from '../hooks/use-photo-source';
import { AvailabilityNotice } from './availability-notice';
import { Introduction } from './introduction';
import { PrivacyNote } from './privacy-note';

const TIPS = [
    { name: 'single', icon: 'person', color: 'tileBlue' },
    { name: 'front', icon: 'eye', color: 'tilePurple' },
    { name: 'light', icon: 'sunny', color: 'tileOrange' },
] as const;

export function StartPanel({
    onPickPhoto,
}: {
    onPickPhoto: (source: PhotoSource) => void;
}): ReactElement {
    const { t } = useTranslation('identify');
    useToastsAtTop(useIsFocused());
    return (
        <>
            <ScrollView contentContainerStyle={styles.content}>
                <AvailabilityNotice />
                <Introduction />
                <ListGroup>
                    {TIPS.map(({ name, icon, color }) => (
                        <ListRow
                            key={name}
                            title={t(`tips.${name}`)}
                            titleVariant="body"
                            leading={<IconTile icon={icon} color={color} />}
                        />
                    ))}
                </ListGroup>
                <PrivacyNote />
            </ScrollView>
            <CompactTextContext value>
                <View style={styles.actions}>
                    <Button
                        variant="secondary"
                        icon="images-outline"
                        label={t('gallery.open')}
                        onPress={() => onPickPhoto('gallery')}
                        style={styles.action}
                    />
                    <Button
                        icon="camera-outline"
                        label={t('camera.open')}
                        onPress={() => onPickPhoto('camera')}
                        style={styles.action}
                    />
                </View>
            </CompactTextContext>
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 10,
        paddingVertical: 12,
        paddingHorizontal: SCREEN_MARGIN,
    },
    action: { flexGrow: 1 },
});
