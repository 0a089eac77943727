import { codeRequestSchema } from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormTextField, SERVER_ERROR_TYPE } from '@/components/form-text-field';
import { Text } from '@/components/text';
import { getErrorMessage } from '@/lib/error-message';
import { getLanguage } from '@/lib/i18n';
import { requestCode } from '../api';
import { StepLayout } from './step-layout';

const emailFormSchema = codeRequestSchema.pick({ email: true });

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
    const { t } = useTranslation('auth');
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(emailFormSchema),
        defaultValues: { email: initialEmail },
    });

    const submitEmail = handleSubmit(async ({ email }) => {
        try {
            await requestCode({ email, language: getLanguage() });
            onCodeSent(email);
        } catch (error) {
            setError('email', { type: SERVER_ERROR_TYPE, message: getErrorMessage(error) });
        }
    });

    return (
        <StepLayout title={t('email.title')} message={t('email.message')}>
            <FormTextField
                control={control}
                name="email"
                label={t('email.label')}
                placeholder={t('email.placeholder')}
                invalidMessage={t('email.invalid')}
                autoFocus
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                inputMode="email"
                enterKeyHint="send"
                onSubmitEditing={formState.isSubmitting ? undefined : () => submitEmail()}
            />
            <Button
                label={t('email.submit')}
                isLoading={formState.isSubmitting}
                onPress={() => submitEmail()}
            />
            <Text variant="footnote" color="mutedForeground" isCentered>
                {t('email.footnote')}
            </Text>
        </StepLayout>
    );
}
