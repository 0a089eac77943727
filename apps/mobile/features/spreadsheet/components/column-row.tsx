import { truncateCodePoints } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import {
    assignColumn,
    COLUMNS,
    type Column,
    type ColumnIndexes,
    type Spreadsheet,
} from '../rules/columns';

const SAMPLED_ROW_COUNT = 30;
const SAMPLE_LENGTH = 28;

type ColumnRowProps = {
    spreadsheet: Spreadsheet;
    index: number;
    onChange: (columnIndexes: ColumnIndexes) => void;
};

function formatSample({ rows }: Spreadsheet, index: number): string {
    const cells = rows.slice(0, SAMPLED_ROW_COUNT).map((row) => row.cells[index]?.trim());
    const text = [...new Set(cells)].filter(Boolean).join(', ').replace(/\s+/g, ' ');
    const sample = truncateCodePoints(text, SAMPLE_LENGTH);
    return sample === text ? text : `${sample}…`;
}

/** One column of the file, with what it is read as. */
export function ColumnRow({ spreadsheet, index, onChange }: ColumnRowProps): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const { headers, columnIndexes } = spreadsheet;
    const title = headers[index] || t('mapping.unnamed', { number: index + 1 });
    const currentColumn = COLUMNS.find((column) => columnIndexes[column] === index) ?? null;

    function getLabel(column: Column | null): string {
        return column ? t(`columns.${column}`) : t('mapping.ignored');
    }

    function showChoices(): void {
        showActionSheet({
            title: t('mapping.question', { header: title }),
            actions: [...COLUMNS, null].map((column) => ({
                label: getLabel(column),
                isSelected: column === currentColumn,
                onPress: () => onChange(assignColumn(columnIndexes, index, column)),
            })),
        });
    }

    return (
        <ListRow
            aria-label={`${title}: ${getLabel(currentColumn)}`}
            title={title}
            titleVariant="bodyStrong"
            subtitle={formatSample(spreadsheet, index) || undefined}
            onPress={showChoices}
            trailing={
                <>
                    <Badge
                        label={getLabel(currentColumn)}
                        tone={currentColumn ? 'accent' : 'card'}
                    />
                    <Icon name="chevron-expand" size={16} color="mutedForeground" />
                </>
            }
        />
    );
}
