import type { Session } from '@boxling/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { useBackButton } from '@/components/use-back-button';
import { ColorSchemeContext } from '@/theme';
import { CodeStep } from '../components/code-step';
import { EmailStep } from '../components/email-step';
import { HandleStep } from '../components/handle-step';
import { SignInBackdrop } from '../components/sign-in-backdrop';
import { takeDeferredAction } from '../deferred-action';
import { beginSession } from '../session';

type Step = { name: 'email' } | { name: 'code' } | { name: 'handle'; token: string };

export function SignInScreen(): ReactElement {
    const navigation = useNavigation();
    const [email, setEmail] = useState('');
    const [step, setStep] = useState<Step>({ name: 'email' });

    // Closing the screen abandons the tap that opened it.
    useEffect(() => navigation.addListener('beforeRemove', takeDeferredAction), [navigation]);

    useBackButton(step.name === 'code', showEmailStep);

    function showEmailStep(): void {
        setStep({ name: 'email' });
    }

    function showCodeStep(recipientEmail: string): void {
        setEmail(recipientEmail);
        setStep({ name: 'code' });
    }

    async function continueWithSession(session: Session): Promise<void> {
        if (session.user.handle === null) {
            setStep({ name: 'handle', token: session.token });
            return;
        }
        await beginSession(session);
        if (!navigation.isFocused()) return;
        const deferredAction = takeDeferredAction();
        navigation.dispatch(deferredAction ? StackActions.pop() : StackActions.popToTop());
        deferredAction?.();
    }

    return (
        <ColorSchemeContext value="dark">
            <Screen>
                <SignInBackdrop />
                {step.name === 'code' ? (
                    <Header onBack={showEmailStep} />
                ) : (
                    <Header backKind="close" />
                )}
                {step.name === 'email' && (
                    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
                )}
                {step.name === 'code' && (
                    <CodeStep email={email} onVerified={continueWithSession} />
                )}
                {step.name === 'handle' && (
                    <HandleStep token={step.token} onClaimed={continueWithSession} />
                )}
            </Screen>
        </ColorSchemeContext>
    );
}
