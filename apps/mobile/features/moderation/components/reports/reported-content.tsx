import type { ReportGroup } from '@boxling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ImageViewer } from '@/components/image-viewer';
import { RemoteImage } from '@/components/remote-image';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, RADIUS } from '@/theme';

function PhotoGrid({ urls }: { urls: string[] }): ReactElement {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    const [openIndex, setOpenIndex] = useState<number | null>(null);
    return (
        <View style={styles.photos}>
            {urls.map((url, index) => (
                <Touchable
                    key={url}
                    aria-label={t('images.position', { position: index + 1 })}
                    onPress={() => setOpenIndex(index)}
                    style={styles.cell}
                >
                    <RemoteImage url={url} style={styles.photo} />
                </Touchable>
            ))}
            {openIndex !== null && (
                <ImageViewer
                    urls={urls}
                    initialIndex={openIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </View>
    );
}

/** The whole text of the reported post or comment, and the photos of a post. */
export function ReportedContent({
    group: { post, comment },
}: {
    group: ReportGroup;
}): ReactElement {
    const styles = useStyles();
    const { text } = comment ?? post;
    return (
        <View style={styles.content}>
            {text !== '' && <Text selectable>{text}</Text>}
            {!comment && <PhotoGrid urls={post.photoUrls} />}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    content: { gap: 10, padding: 12, borderRadius: RADIUS.field, backgroundColor: colors.inset },
    photos: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
    cell: { width: '33.33%', aspectRatio: 1, padding: 3 },
    photo: { flex: 1, borderRadius: 8, backgroundColor: colors.separator },
}));
