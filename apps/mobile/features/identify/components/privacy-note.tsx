import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

export function PrivacyNote(): ReactElement {
    const { t } = useTranslation('identify');
    return (
        <Text
            aria-label={t('privacy')}
            variant="footnote"
            color="mutedForeground"
            isCentered
            isCompact
        >
            <Icon name="lock-closed" size={13} color="mutedForeground" /> {t('privacy')}
        </Text>
    );
}
