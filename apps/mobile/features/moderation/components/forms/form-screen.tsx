import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { OfflineNotice } from '../offline-notice';

type FormScreenProps = {
    title: string;
    isSaving: boolean;
    onSave: () => void;
    children: ReactNode;
};

/** Save is in the header, where the keyboard cannot cover it. */
export function FormScreen({ title, isSaving, onSave, children }: FormScreenProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <Header title={title} backKind="close">
                <Button
                    size="small"
                    label={t('save')}
                    isLoading={isSaving}
                    onPress={() => onSave()}
                />
            </Header>
            <OfflineNotice />
            <View style={[styles.content, isSaving && styles.locked]}>{children}</View>
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { flex: 1 }, locked: { pointerEvents: 'none' } });
