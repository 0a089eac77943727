import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { useBackButton } from '@/components/use-back-button';
import { SignInPrompt, useCurrentUser } from '@/features/auth';
import { type ImportState, ImportSteps } from '../components/import-steps';

export function ImportScreen(): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const user = useCurrentUser();
    const isFocused = useIsFocused();
    const [state, setState] = useState<ImportState>({ step: 'pick' });
    const hasPreviousStep = state.step === 'mapping' || state.step === 'preview';

    function showPreviousStep(): void {
        setState(state.step === 'preview' ? { ...state, step: 'mapping' } : { step: 'pick' });
    }

    useBackButton(isFocused && hasPreviousStep, showPreviousStep);

    return (
        <Screen>
            <Header
                title={t(`${state.step}.title`)}
                backKind={hasPreviousStep ? 'back' : 'close'}
                onBack={hasPreviousStep ? showPreviousStep : undefined}
            />
            {user ? (
                <ImportSteps state={state} onChange={setState} />
            ) : (
                <SignInPrompt
                    icon="document-text-outline"
                    title={t('pick.heading')}
                    message={t('pick.signedOut')}
                />
            )}
        </Screen>
    );
}
