import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { showErrorToast, showToast } from '@/components/toast';
import { useServices } from '@/services/context';
import { RADIUS } from '@/theme';
import { fetchCommunity } from '../api';

/** The operator's contact address; nothing when the server has none. */
export function ContactCard(): ReactElement | null {
    const { t } = useTranslation(['settings', 'common']);
    const { clipboard } = useServices();
    const community = useQuery({ queryKey: ['community'], queryFn: fetchCommunity });

    function copyAddress(address: string): void {
        clipboard.copyText(address).then(() => showToast(t('contact.copied')), showErrorToast);
    }

    if (community.isPending) {
        return (
            <SkeletonGroup>
                <Skeleton height={58} radius={RADIUS.card} />
            </SkeletonGroup>
        );
    }
    if (community.isLoadingError) {
        const retryAction = { label: t('common:retry'), onPress: community.refetch };
        return (
            <Notice
                icon="cloud-offline-outline"
                message={t('contact.unavailable')}
                action={retryAction}
            />
        );
    }

    const { contactEmail } = community.data;
    if (contactEmail === null) return null;
    return (
        <ListGroup>
            <ListRow
                title={t('contact.title')}
                subtitle={contactEmail}
                accessibilityHint={t('contact.copyHint')}
                leading={<IconTile icon="mail" color="tileBlue" />}
                trailing={<Icon name="copy-outline" size={20} color="mutedForeground" />}
                onPress={() => copyAddress(contactEmail)}
            />
        </ListGroup>
    );
}
