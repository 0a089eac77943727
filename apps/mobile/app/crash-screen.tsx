import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/empty-state';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
    const { t } = useTranslation();
    return (
        <SafeAreaView style={styles.screen}>
            <EmptyState
                icon="bandage-outline"
                title={t('crash.title')}
                message={t('crash.message')}
                action={{ label: t('retry'), onPress: resetErrorBoundary }}
            />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
