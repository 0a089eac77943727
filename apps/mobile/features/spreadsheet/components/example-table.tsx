import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/list-group';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS } from '@/theme';

/** An illustration of a spreadsheet that can be imported. */
export function ExampleTable(): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const styles = useStyles();
    const rows = [
        [t('columns.series'), t('columns.figure'), t('columns.owned')],
        [t('example.firstSeries'), t('example.firstFigure'), '✓'],
        [t('example.firstSeries'), t('example.secondFigure'), '2'],
        [t('example.secondSeries'), t('example.thirdFigure'), '✓'],
    ];
    return (
        <View aria-hidden style={styles.backdrop}>
            <ListGroup>
                {rows.map(([series, figure, owned], index) => {
                    const textProps = {
                        variant: index === 0 ? 'footnoteStrong' : 'footnote',
                        allowFontScaling: false,
                        numberOfLines: 1,
                    } as const;
                    return (
                        <View key={figure} style={styles.row}>
                            <Text {...textProps} style={styles.nameCell}>
                                {series}
                            </Text>
                            <Text {...textProps} style={styles.nameCell}>
                                {figure}
                            </Text>
                            <Text
                                {...textProps}
                                variant="footnoteStrong"
                                color={index === 0 ? 'foreground' : 'accent'}
                                isCentered
                                style={styles.markCell}
                            >
                                {owned}
                            </Text>
                        </View>
                    );
                })}
            </ListGroup>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    backdrop: {
        paddingHorizontal: 16,
        paddingVertical: 28,
        borderRadius: RADIUS.card,
        backgroundColor: colors.accentBackground,
    },
    row: { flexDirection: 'row', gap: 4, paddingHorizontal: 12, paddingVertical: 10 },
    nameCell: { flex: 5 },
    markCell: { flex: 3 },
}));
