import { LIMITS, type Session } from '@boxling/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { hasErrorCode } from '@/lib/api-error';
import { getErrorMessage } from '@/lib/error-message';
import { verifyCode } from '../api';
import { CodeInput } from './code-input';
import { ResendCode } from './resend-code';
import { StepLayout } from './step-layout';

type CodeStepProps = { email: string; onVerified: (session: Session) => Promise<void> };

export function CodeStep({ email, onVerified }: CodeStepProps): ReactElement {
    const { t } = useTranslation('auth');
    const [code, setCode] = useState('');
    const verification = useMutation({
        mutationFn: async (enteredCode: string) =>
            onVerified(await verifyCode({ email, code: enteredCode })),
        onError: (error) => {
            if (hasErrorCode(error, 'invalid_code')) setCode('');
        },
    });

    function changeCode(nextCode: string): void {
        if (verification.isPending || nextCode === code) return;
        setCode(nextCode);
        verification.reset();
        if (nextCode.length === LIMITS.codeLength) verification.mutate(nextCode);
    }

    function clearCode(): void {
        setCode('');
        verification.reset();
    }

    return (
        <StepLayout title={t('code.title')} message={t('code.message')} emphasis={email}>
            <View style={styles.group}>
                <CodeInput code={code} isInvalid={verification.isError} onChange={changeCode} />
                {verification.isError && (
                    <FieldError message={getErrorMessage(verification.error)} />
                )}
            </View>
            <View style={styles.group}>
                <Button
                    label={t('continue')}
                    disabled={code.length < LIMITS.codeLength}
                    isLoading={verification.isPending}
                    onPress={() => verification.mutate(code)}
                />
                <ResendCode email={email} onSent={clearCode} />
            </View>
        </StepLayout>
    );
}

const styles = StyleSheet.create({ group: { gap: 10 } });
