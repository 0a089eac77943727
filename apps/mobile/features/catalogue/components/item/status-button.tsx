import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { useIsLargeText } from '@/components/use-is-large-text';
import { type ToggleStatus, useStatusToggle } from '../../hooks/use-status-toggle';
import { STATUS_APPEARANCE } from '../ownership-toggle';

export function StatusButton({
    itemId,
    status,
}: {
    itemId: string;
    status: ToggleStatus;
}): ReactElement {
    const { t } = useTranslation('catalogue');
    const { isOn, toggleStatus } = useStatusToggle(itemId, status);
    const { onIcon, offIcon, color } = STATUS_APPEARANCE[status];
    const isLargeText = useIsLargeText();
    const onLabel = t(`item.${status}.on`);
    return (
        <Button
            role="checkbox"
            aria-checked={isOn}
            aria-label={onLabel}
            label={isOn ? onLabel : t(`item.${status}.off`)}
            icon={isOn ? onIcon : offIcon}
            variant={isOn ? color : 'card'}
            onPress={toggleStatus}
            style={isLargeText ? styles.fullWidth : styles.halfWidth}
        />
    );
}

const styles = StyleSheet.create({ halfWidth: { flex: 1 }, fullWidth: { width: '100%' } });
