import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/button';
import { CompactTextContext } from '@/components/compact-text-context';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS, SCREEN_MARGIN, useTheme } from '@/theme';
import type { PhotoSource } from '../hooks/use-photo-source';
import { AvailabilityNotice } from './availability-notice';
import { FrameCorners } from './frame-corners';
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
    const styles = useStyles();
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

function Introduction(): ReactElement {
    const { t } = useTranslation('identify');
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <View style={styles.introduction}>
            <View aria-hidden style={styles.viewfinder}>
                <FrameCorners color="foreground" />
                <Logo size={84} color={colors.accent} faceColor={colors.accentBackground} />
                <View style={styles.sparkles}>
                    <Icon name="sparkles" size={30} color="gold" />
                </View>
            </View>
            <Text role="heading" variant="title" isCentered>
                {t('start.title')}
            </Text>
            <Text color="mutedForeground" isCentered>
                {t('start.message')}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN },
    introduction: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        padding: 24,
        borderRadius: RADIUS.card,
        backgroundColor: colors.accentBackground,
    },
    viewfinder: { padding: 24, marginBottom: 18 },
    sparkles: { position: 'absolute', top: -12, right: -42 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 10,
        paddingVertical: 12,
        paddingHorizontal: SCREEN_MARGIN,
    },
    action: { flexGrow: 1 },
}));
