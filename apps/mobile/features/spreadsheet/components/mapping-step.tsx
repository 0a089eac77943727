import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { SectionTitle } from '@/components/section-title';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { SCREEN_MARGIN } from '@/theme';
import type { SpreadsheetFile } from '../hooks/use-pick-spreadsheet';
import {
    hasBlankSeriesCell,
    hasFigureColumn,
    hasOwnershipColumn,
    listUsedColumnIndexes,
} from '../rules/columns';
import { ColumnRow } from './column-row';
import { StepAction } from './step-action';

const DEFAULT_STATUSES = ['owned', 'wanted'] as const;

type MappingStepProps = {
    file: SpreadsheetFile;
    onChange: (file: SpreadsheetFile) => void;
    onContinue: () => void;
};

export function MappingStep({ file, onChange, onContinue }: MappingStepProps): ReactElement {
    const { t } = useTranslation('spreadsheet');
    // The next step matches every row as it mounts; a transition shows the spinner first.
    const [isMatching, startTransition] = useTransition();
    const canContinue = hasFigureColumn(file.columnIndexes);

    return (
        <>
            <ScrollView contentContainerStyle={styles.content}>
                <ListGroup>
                    <ListRow
                        title={file.name}
                        titleVariant="bodyStrong"
                        subtitle={t('mapping.rowCount', {
                            count: file.rows.length,
                            line: file.rows[0]?.lineNumber,
                        })}
                        leading={<IconTile icon="document-text" color="tileGreen" />}
                    />
                </ListGroup>
                <SectionTitle variant="headline">{t('mapping.heading')}</SectionTitle>
                <ListGroup>
                    {listUsedColumnIndexes(file).map((index) => (
                        <ColumnRow
                            key={index}
                            spreadsheet={file}
                            index={index}
                            onChange={(columnIndexes) => onChange({ ...file, columnIndexes })}
                        />
                    ))}
                </ListGroup>
                {hasBlankSeriesCell(file) && (
                    <ListGroup style={styles.option}>
                        <SwitchRow
                            title={t('mapping.repeatSeries')}
                            subtitle={t('mapping.repeatSeriesHint')}
                            isOn={file.repeatsSeries}
                            onChange={(repeatsSeries) => onChange({ ...file, repeatsSeries })}
                        />
                    </ListGroup>
                )}
                {!hasOwnershipColumn(file.columnIndexes) && (
                    <>
                        <SectionTitle variant="headline">{t('mapping.defaultStatus')}</SectionTitle>
                        <SegmentedControl
                            options={DEFAULT_STATUSES.map((value) => ({
                                value,
                                label: t(`statuses.${value}`),
                            }))}
                            value={file.defaultStatus}
                            onChange={(defaultStatus) => onChange({ ...file, defaultStatus })}
                        />
                    </>
                )}
            </ScrollView>
            <StepAction
                label={t('mapping.submit')}
                hint={canContinue ? undefined : t('mapping.figureRequired')}
                disabled={!canContinue}
                isLoading={isMatching}
                onPress={() => startTransition(onContinue)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { padding: SCREEN_MARGIN, paddingTop: 4 },
    option: { marginTop: 12 },
});
