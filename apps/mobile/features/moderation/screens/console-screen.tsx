import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useCurrentUser } from '@/features/auth';
import { SCREEN_MARGIN } from '@/theme';
import { CataloguePane } from '../components/catalogue/catalogue-pane';
import { OfflineNotice } from '../components/offline-notice';
import { ReportsPane } from '../components/reports/reports-pane';
import { SuspensionsPane } from '../components/reports/suspensions-pane';
import { useOpenReportCount } from '../hooks/use-reports';

const PANES = { reports: ReportsPane, catalogue: CataloguePane, suspensions: SuspensionsPane };

function ConsoleTabs(): ReactElement {
    const { t } = useTranslation('moderation');
    const count = useOpenReportCount();
    const [tab, setTab] = useState<keyof typeof PANES>(count > 0 ? 'reports' : 'catalogue');
    const Pane = PANES[tab];
    return (
        <>
            <SegmentedControl
                options={[
                    { value: 'catalogue', label: t('tabs.catalogue') },
                    {
                        value: 'reports',
                        label: count > 0 ? `${t('tabs.reports')} ${count}` : t('tabs.reports'),
                    },
                    { value: 'suspensions', label: t('tabs.suspensions') },
                ]}
                value={tab}
                onChange={setTab}
                style={styles.tabs}
            />
            <OfflineNotice />
            <Pane />
        </>
    );
}

export function ConsoleScreen(): ReactElement {
    const { t } = useTranslation(['moderation', 'common']);
    const navigation = useNavigation();
    const user = useCurrentUser();
    const signInAction = {
        label: t('common:signIn'),
        onPress: () => navigation.navigate('SignIn'),
    };
    return (
        <Screen>
            <Header title={t('title')} />
            {user?.role === 'moderator' ? (
                <ConsoleTabs />
            ) : (
                <EmptyState
                    icon="lock-closed-outline"
                    title={t('restricted.title')}
                    message={t('restricted.message')}
                    action={user ? undefined : signInAction}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 } });
