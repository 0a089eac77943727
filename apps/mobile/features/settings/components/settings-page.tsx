import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { useBottomInset } from '@/components/use-bottom-inset';
import { SCREEN_MARGIN } from '@/theme';

const GROUP_GAP = 20;

type SettingsPageProps = { title: string; children: ReactNode; action?: ReactNode };

/** A scrolling column of groups under a header, with an optional pinned action. */
export function SettingsPage({ title, children, action }: SettingsPageProps): ReactElement {
    const bottomInset = useBottomInset();
    const paddingBottom = GROUP_GAP + (action ? 0 : bottomInset);
    return (
        <Screen>
            <Header title={title} />
            <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
                {children}
            </ScrollView>
            {action && <BottomBar>{action}</BottomBar>}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: GROUP_GAP, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
});
