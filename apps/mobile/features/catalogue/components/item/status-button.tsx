import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { STATUS_APPEARANCE } from '../ownership-toggle';
import { type ToggleStatus, useStatusToggle } from '../use-status-toggle';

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
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
