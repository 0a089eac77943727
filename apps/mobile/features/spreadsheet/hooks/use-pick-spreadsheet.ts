import { CsvError } from '@boxling/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import type { Files } from '@/services/types';
import {
    MAX_SPREADSHEET_BYTES,
    MAX_SPREADSHEET_MEGABYTES,
    readSpreadsheet,
    type Spreadsheet,
} from '../rules/columns';
import type { Choices } from '../rules/import-plan';

export type SpreadsheetFile = Spreadsheet & { name: string; choices: Choices };

type SpreadsheetPicker = {
    pickSpreadsheet: () => void;
    isReading: boolean;
    errorMessage: string | null;
};

async function pickSpreadsheetFile(files: Files): Promise<SpreadsheetFile | null> {
    const document = await files.pickDocument();
    if (!document) return null;
    const { uri, name, byteCount } = document;
    // Checked before the file is read into memory: the picker also offers videos.
    if (byteCount > MAX_SPREADSHEET_BYTES) {
        throw new CsvError('too_large', `byteCount ${byteCount} exceeds ${MAX_SPREADSHEET_BYTES}`);
    }
    const spreadsheet = readSpreadsheet(await files.readBytes(uri));
    if (spreadsheet.rows.length === 0) throw new CsvError('empty', `${name} has no data rows`);
    return { ...spreadsheet, name, choices: new Map() };
}

export function usePickSpreadsheet(onPicked: (file: SpreadsheetFile) => void): SpreadsheetPicker {
    const { t } = useTranslation('spreadsheet');
    const { files } = useServices();
    const { mutate, isPending, error } = useMutation({
        mutationFn: () => pickSpreadsheetFile(files),
        onSuccess: (file) => file && onPicked(file),
        gcTime: 0,
    });
    const errorMessage =
        error instanceof CsvError
            ? t(`fileErrors.${error.code}`, {
                  line: error.lineNumber,
                  megabytes: MAX_SPREADSHEET_MEGABYTES,
              })
            : error && t('fileErrors.unreadable');
    return { pickSpreadsheet: () => mutate(), isReading: isPending, errorMessage };
}
