import {
    LIMITS,
    REPORT_REASON_CODES,
    type ReportTarget,
    reportWriteSchema,
} from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField } from '@/components/form-text-field';
import { Header } from '@/components/header';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SelectionMark } from '@/components/selection-mark';
import { Text } from '@/components/text';
import { showErrorToast, showToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useRequireSignIn } from '@/features/auth';
import { useCloseScreen } from '@/lib/use-close-screen';
import { createReport } from '../api';

const CHOICES = [...REPORT_REASON_CODES, 'other'] as const;
type Choice = (typeof CHOICES)[number];

export function ReportScreen({ route }: StaticScreenProps<ReportTarget>): ReactElement {
    const { t } = useTranslation('feed');
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const requireSignIn = useRequireSignIn();
    const target = route.params;
    const [selectedChoice, setSelectedChoice] = useState<Choice | null>(null);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(reportWriteSchema),
        defaultValues: { ...target, reason: '' },
    });
    const releaseGuard = useDiscardGuard(formState.isDirty);
    const { mutate, isPending } = useMutation({
        mutationFn: createReport,
        onError: showErrorToast,
    });

    function sendReport(reason: string): void {
        requireSignIn(() => mutate({ ...target, reason }, { onSuccess: finishReport }));
    }

    function finishReport(): void {
        releaseGuard();
        closeScreen();
        showToast(t('report.sent'), { icon: 'checkmark-circle' });
    }

    function submitForm(): void {
        if (selectedChoice === 'other') handleSubmit(({ reason }) => sendReport(reason))();
        else if (selectedChoice) sendReport(selectedChoice);
    }

    return (
        <Screen>
            <Header backKind="close" title={t(`${target.targetType}.report`)} />
            <FormScrollView>
                <View style={styles.heading}>
                    <Text role="heading" variant="title">
                        {t('report.question')}
                    </Text>
                    <Text color="mutedForeground">{t('report.explanation')}</Text>
                </View>
                <ListGroup>
                    {CHOICES.map((choice) => (
                        <ListRow
                            key={choice}
                            role="radio"
                            aria-checked={choice === selectedChoice}
                            title={t(`report.reasons.${choice}`)}
                            trailing={<SelectionMark isSelected={choice === selectedChoice} />}
                            onPress={() => setSelectedChoice(choice)}
                        />
                    ))}
                </ListGroup>
                {selectedChoice === 'other' && (
                    <FormTextField
                        autoFocus
                        multiline
                        control={control}
                        name="reason"
                        label={t('report.detailsLabel')}
                        characterLimit={LIMITS.reportReasonLength}
                        invalidMessage={t('report.detailsInvalid', {
                            max: LIMITS.reportReasonLength,
                        })}
                    />
                )}
                <View>
                    <Button
                        label={t('report.send')}
                        disabled={selectedChoice === null}
                        isLoading={isPending}
                        onPress={submitForm}
                    />
                    <Button
                        variant="link"
                        label={t('report.guidelines')}
                        onPress={() => navigation.navigate('Guidelines')}
                    />
                </View>
            </FormScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({ heading: { gap: 4 } });
