import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { CompactTextContext } from '@/components/compact-text-context';
import type { StateAction } from '@/components/empty-state';
import { useToastsAtTop } from '@/components/toast';
import { useBottomInset } from '@/components/use-bottom-inset';
import { SCREEN_MARGIN } from '@/theme';
import { CropHint, type CropStage } from './crop-hint';
import { PrivacyNote } from './privacy-note';

type CropFooterProps = { stage: CropStage; retakeAction: StateAction; onSubmit: () => void };

export function CropFooter({ stage, retakeAction, onSubmit }: CropFooterProps): ReactElement {
    const { t } = useTranslation('identify');
    const paddingBottom = Math.max(useBottomInset(), 12);
    useToastsAtTop(useIsFocused());
    return (
        <CompactTextContext value>
            <View style={[styles.footer, { paddingBottom }]}>
                <View style={styles.hint}>
                    <CropHint stage={stage} />
                </View>
                <PrivacyNote />
                <View style={styles.actions}>
                    <Button variant="secondary" disabled={stage === 'matching'} {...retakeAction} />
                    <Button
                        label={t('crop.submit')}
                        icon="scan-outline"
                        isLoading={stage === 'locating' || stage === 'matching'}
                        onPress={onSubmit}
                        style={styles.submit}
                    />
                </View>
            </View>
        </CompactTextContext>
    );
}

const styles = StyleSheet.create({
    footer: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
    // Fits a two-line notice, so that the photo keeps its size when the hint changes.
    hint: { minHeight: 56, justifyContent: 'center' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    submit: { flexGrow: 1 },
});
