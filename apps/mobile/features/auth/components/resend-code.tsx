import { LIMITS } from '@boxling/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { showErrorToast, showToast } from '@/components/toast';
import { getLanguage } from '@/lib/i18n';
import { requestCode } from '../api';
import { useSecondsUntil } from '../hooks/use-seconds-until';

type ResendCodeProps = { email: string; onSent: () => void };

export function ResendCode({ email, onSent }: ResendCodeProps): ReactElement {
    const { t } = useTranslation('auth');
    const [sentAtMs, setSentAtMs] = useState(Date.now);
    const remainingSeconds = useSecondsUntil(sentAtMs + LIMITS.codeResendSeconds * 1000);
    const resend = useMutation({
        mutationFn: () => requestCode({ email, language: getLanguage() }),
        onSuccess: () => {
            setSentAtMs(Date.now());
            showToast(t('code.resent'), { icon: 'mail-outline' });
            onSent();
        },
        onError: showErrorToast,
    });

    if (remainingSeconds === 0) {
        return (
            <Button
                variant="link"
                label={t('code.resend')}
                isLoading={resend.isPending}
                onPress={() => resend.mutate()}
            />
        );
    }
    return (
        <Text color="mutedForeground" isCentered isTabular style={styles.countdown}>
            {t('code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
        </Text>
    );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: 14 } });
