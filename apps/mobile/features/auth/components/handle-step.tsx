import { handleRequestSchema, LIMITS, type Session } from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormTextField, SERVER_ERROR_TYPE } from '@/components/form-text-field';
import { getErrorMessage } from '@/lib/error-message';
import { claimHandle } from '../api';
import { StepLayout } from './step-layout';

type HandleStepProps = { token: string; onClaimed: (session: Session) => Promise<void> };

export function HandleStep({ token, onClaimed }: HandleStepProps): ReactElement {
    const { t } = useTranslation('auth');
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(handleRequestSchema),
        defaultValues: { handle: '' },
    });
    const handleRule = t('handle.rule', {
        min: LIMITS.handleMinLength,
        max: LIMITS.handleMaxLength,
    });

    const submitHandle = handleSubmit(async ({ handle }) => {
        try {
            await onClaimed({ token, user: await claimHandle(token, handle) });
        } catch (error) {
            setError('handle', { type: SERVER_ERROR_TYPE, message: getErrorMessage(error) });
        }
    });

    return (
        <StepLayout title={t('handle.title')} message={t('handle.message')}>
            <FormTextField
                control={control}
                name="handle"
                label={t('handle.label')}
                prefix="@"
                hint={handleRule}
                invalidMessage={handleRule}
                autoFocus
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={formState.isSubmitting ? undefined : () => submitHandle()}
            />
            <Button
                label={t('handle.submit')}
                isLoading={formState.isSubmitting}
                onPress={() => submitHandle()}
            />
        </StepLayout>
    );
}
