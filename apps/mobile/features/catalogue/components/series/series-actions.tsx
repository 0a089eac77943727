import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { SegmentedControl } from '@/components/segmented-control';
import { useCurrentUser, useRequireSignIn } from '@/features/auth';
import type { ItemFilter } from '../../rules/progress';

const ITEM_FILTERS: ItemFilter[] = ['all', 'owned', 'missing'];

/** In a narrower window the two buttons fit side by side only without the icon. */
const MIN_WIDTH_FOR_ICON = 375;

type SeriesActionsProps = {
    seriesId: string;
    filter: ItemFilter;
    onChangeFilter: (filter: ItemFilter) => void;
    isSelecting: boolean;
    onToggleSelecting: () => void;
};

export function SeriesActions({
    seriesId,
    filter,
    onChangeFilter,
    isSelecting,
    onToggleSelecting,
}: SeriesActionsProps): ReactElement {
    const { t } = useTranslation(['catalogue', 'common']);
    const navigation = useNavigation();
    const requireSignIn = useRequireSignIn();
    const user = useCurrentUser();
    const { width, fontScale } = useWindowDimensions();

    function openPosterBuilder(): void {
        navigation.navigate('PosterBuilder', { source: { kind: 'series', seriesId } });
    }

    return (
        <>
            <View style={styles.buttons}>
                <Button
                    size="small"
                    icon={width / fontScale < MIN_WIDTH_FOR_ICON ? undefined : 'image-outline'}
                    label={t('series.poster')}
                    onPress={() => requireSignIn(openPosterBuilder)}
                    style={styles.button}
                />
                <Button
                    size="small"
                    variant="secondary"
                    label={isSelecting ? t('series.stopSelecting') : t('series.selectPieces')}
                    onPress={onToggleSelecting}
                    style={styles.button}
                />
            </View>
            {user && (
                <SegmentedControl
                    options={ITEM_FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
                    value={filter}
                    onChange={onChangeFilter}
                    style={styles.filter}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    button: { flexGrow: 1, flexShrink: 1 },
    filter: { marginTop: 6, marginBottom: 2 },
});
