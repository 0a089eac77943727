import type { User } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { useUpdateProfile } from '@/features/profile';

export function CommunityGroup({ user }: { user: User | null }): ReactElement {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    return (
        <ListGroup>
            {user && <TradeListRow showsTradeList={user.showsTradeList} />}
            {user && (
                <ListRow
                    title={t('blockedCollectors')}
                    leading={<IconTile icon="hand-left" color="tileGrey" />}
                    onPress={() => navigation.navigate('BlockedCollectors')}
                />
            )}
            <ListRow
                title={t('guidelines.title')}
                leading={<IconTile icon="people" color="tilePurple" />}
                onPress={() => navigation.navigate('Guidelines')}
            />
        </ListGroup>
    );
}

/** The switch moves at once, and moves back if the request fails. */
function TradeListRow({ showsTradeList }: Pick<User, 'showsTradeList'>): ReactElement {
    const { t } = useTranslation('settings');
    const update = useUpdateProfile();
    const pendingChanges = update.isPending ? update.variables : undefined;
    return (
        <SwitchRow
            title={t('tradeList.title')}
            subtitle={t('tradeList.hint')}
            leading={<IconTile icon="swap-horizontal" color="tileBlue" />}
            isOn={pendingChanges?.showsTradeList ?? showsTradeList}
            onChange={(isOn) => update.mutate({ showsTradeList: isOn })}
        />
    );
}
