import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '@/components/badge';

type RarityBadgeProps = Pick<BadgeProps, 'size' | 'style'> & {
    item: Pick<Item, 'isSecret' | 'rarityText'>;
};

/** "Regular" or "Secret"; the regular size adds the odds. */
export function RarityBadge({ item, size = 'small', style }: RarityBadgeProps): ReactElement {
    const { t } = useTranslation('catalogue');
    const kind = item.isSecret ? t('secret') : t('regular');
    return (
        <Badge
            label={size === 'regular' && item.rarityText ? `${kind} · ${item.rarityText}` : kind}
            tone={item.isSecret ? 'secret' : 'card'}
            icon={item.isSecret ? 'sparkles' : undefined}
            size={size}
            style={style}
        />
    );
}
