import { LIMITS, truncateCodePoints } from '@boxling/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { ItemRow } from '@/features/catalogue';
import type { OwnershipValue } from '@/features/ownership';
import {
    type Choices,
    findChosenItem,
    isRowLeftOut,
    type PlannedChange,
    type SkippedRow,
} from '../rules/import-plan';
import type { ImportRow } from '../rules/match-rows';

const STATUS_COLORS = { owned: 'accent', wanted: 'wishlist', none: 'foreground' } as const;
const QUOTED_CELL_LENGTH = 24;

type Translate = TFunction<'spreadsheet'>;

function describeValue(t: Translate, { status, quantity }: OwnershipValue): string {
    return status === 'owned' ? t('preview.owned', { quantity }) : t(`statuses.${status}`);
}

export function describeRow(t: Translate, { reference }: ImportRow): string {
    const names = [reference.figure || reference.itemId, reference.series].filter(Boolean);
    return names.join(' · ') || t('preview.unnamed');
}

export function ChangeRow({ item, before, after }: PlannedChange): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const isLargeText = useIsLargeText();
    const beforeLabel = describeValue(t, before);
    const afterLabel = describeValue(t, after);
    const details = [
        before.status !== 'none' &&
            beforeLabel !== afterLabel &&
            t('preview.before', { value: beforeLabel }),
        before.note !== after.note &&
            t(after.note === '' ? 'preview.noteRemoved' : 'preview.noteChanged'),
    ].filter(Boolean);
    if (isLargeText) return <ItemRow item={item} value={[afterLabel, ...details].join('\n')} />;
    return (
        <ItemRow
            item={item}
            trailing={
                <View style={styles.change}>
                    <Text variant="footnoteStrong" color={STATUS_COLORS[after.status]} isCompact>
                        {afterLabel}
                    </Text>
                    {details.length > 0 && (
                        <Text
                            variant="caption"
                            color="mutedForeground"
                            isCompact
                            style={styles.details}
                        >
                            {details.join('\n')}
                        </Text>
                    )}
                </View>
            }
        />
    );
}

type AmbiguousRowProps = { row: ImportRow; choices: Choices; onPress: () => void };

export function AmbiguousRow({ row, choices, onPress }: AmbiguousRowProps): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const lineLabel = t('preview.line', { line: row.lineNumber });
    const chosenItem = findChosenItem(row, choices);
    if (chosenItem) {
        const badge = (
            <Badge tone="inset" icon="checkmark-circle" iconColor="accent" label={lineLabel} />
        );
        return <ItemRow item={chosenItem} onPress={onPress} trailing={badge} />;
    }
    return (
        <ListRow
            title={describeRow(t, row)}
            titleVariant="bodyStrong"
            subtitle={lineLabel}
            onPress={onPress}
            trailing={
                isRowLeftOut(row, choices) ? (
                    <Badge tone="inset" label={t('preview.leftOut')} />
                ) : (
                    <Badge tone="accent" label={t('preview.choose')} />
                )
            }
        />
    );
}

export function UnmatchedRow({ row, reason }: SkippedRow): ReactElement {
    const { t } = useTranslation('spreadsheet');
    return (
        <ListRow
            title={describeRow(t, row)}
            titleVariant="bodyStrong"
            subtitle={t(`skipReasons.${reason}`, {
                cell: truncateCodePoints(row.invalidCell ?? '', QUOTED_CELL_LENGTH),
                maxQuantity: LIMITS.quantity,
                maxLength: LIMITS.noteLength,
            })}
            value={t('preview.line', { line: row.lineNumber })}
        />
    );
}

const styles = StyleSheet.create({
    change: { alignItems: 'flex-end' },
    details: { textAlign: 'right' },
});
