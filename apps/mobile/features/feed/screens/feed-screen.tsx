import { type FeedTab, feedTabSchema } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { UnderlineTabs } from '@/components/underline-tabs';
import { useRequireSignIn, useSessionStore } from '@/features/auth';
import { DraftBar } from '../components/draft-bar';
import { FeedPane } from '../components/feed-pane';

export function FeedScreen(): ReactElement {
    const { t } = useTranslation('feed');
    const navigation = useNavigation();
    const requireSignIn = useRequireSignIn();
    const isSignedIn = useSessionStore((session) => session.token !== null);
    const [selectedTab, setSelectedTab] = useState<FeedTab>(isSignedIn ? 'following' : 'latest');
    // A visited tab stays mounted, so that it keeps its scroll offset.
    const [visitedTabs, setVisitedTabs] = useState([selectedTab]);

    function selectTab(tab: FeedTab): void {
        setSelectedTab(tab);
        if (!visitedTabs.includes(tab)) setVisitedTabs([...visitedTabs, tab]);
    }

    function openComposer(): void {
        requireSignIn(() => navigation.navigate('ComposePost', {}));
    }

    return (
        <Screen background="canvas">
            <TabHeader title={t('title')}>
                <IconButton
                    icon="search"
                    label={t('empty.findCollectors')}
                    background="none"
                    onPress={() => navigation.navigate('FindCollectors')}
                />
                <Button size="small" icon="add" label={t('newPost')} onPress={openComposer} />
            </TabHeader>
            <UnderlineTabs
                options={feedTabSchema.options.map((tab) => ({
                    value: tab,
                    label: t(`tabs.${tab}`),
                }))}
                value={selectedTab}
                onChange={selectTab}
            />
            {isSignedIn && <DraftBar />}
            <View style={styles.panes}>
                {visitedTabs.map((tab) => (
                    <View
                        key={tab}
                        aria-hidden={tab !== selectedTab}
                        style={[StyleSheet.absoluteFill, tab !== selectedTab && styles.hidden]}
                    >
                        <FeedPane
                            tab={tab}
                            onShowLatest={() => selectTab('latest')}
                            onCompose={openComposer}
                        />
                    </View>
                ))}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, overflow: 'hidden' },
    hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
