import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CompactTextContext } from '@/components/compact-text-context';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { SCREEN_MARGIN } from '@/theme';
import { type SpreadsheetFile, usePickSpreadsheet } from '../hooks/use-pick-spreadsheet';
import { MAX_SPREADSHEET_MEGABYTES } from '../rules/columns';
import { ExampleTable } from './example-table';
import { StepAction } from './step-action';

const TIPS = [
    { name: 'format', icon: 'document-text', color: 'tileGreen' },
    { name: 'names', icon: 'text', color: 'tilePurple' },
    { name: 'preview', icon: 'eye', color: 'tileBlue' },
] as const;

export function PickStep({
    onPicked,
}: {
    onPicked: (file: SpreadsheetFile) => void;
}): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const { pickSpreadsheet, isReading, errorMessage } = usePickSpreadsheet(onPicked);
    return (
        <>
            {errorMessage !== null && (
                <CompactTextContext value>
                    <Notice
                        icon="alert-circle"
                        isError
                        message={errorMessage}
                        style={styles.error}
                    />
                </CompactTextContext>
            )}
            <ScrollView contentContainerStyle={styles.content}>
                <ExampleTable />
                <View style={styles.heading}>
                    <Text role="heading" variant="title" isCentered>
                        {t('pick.heading')}
                    </Text>
                    <Text color="mutedForeground" isCentered>
                        {t('pick.message')}
                    </Text>
                </View>
                <ListGroup>
                    {TIPS.map(({ name, icon, color }) => (
                        <ListRow
                            key={name}
                            title={t(`pick.${name}`, { megabytes: MAX_SPREADSHEET_MEGABYTES })}
                            titleVariant="body"
                            leading={<IconTile icon={icon} color={color} />}
                        />
                    ))}
                </ListGroup>
            </ScrollView>
            <StepAction
                label={t('pick.submit')}
                icon="folder-open-outline"
                isLoading={isReading}
                onPress={pickSpreadsheet}
            />
        </>
    );
}

const styles = StyleSheet.create({
    error: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
    content: { gap: 20, padding: SCREEN_MARGIN, paddingTop: 4 },
    heading: { gap: 4, paddingHorizontal: 12 },
});
