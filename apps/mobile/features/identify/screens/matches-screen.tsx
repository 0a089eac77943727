import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { MatchList } from '../components/match-list';
import type { MatchResult } from '../hooks/use-find-matches';
import type { CropParams } from './crop-screen';

type MatchesScreenProps = StaticScreenProps<CropParams & { result: MatchResult }>;

export function MatchesScreen({ route }: MatchesScreenProps): ReactElement {
    const { t } = useTranslation('identify');
    const navigation = useNavigation();
    const { photo, source, result } = route.params;

    function rejectMatches(): void {
        navigation.navigate(
            'IdentifyCrop',
            { photo, source, hasRejectedMatches: true },
            { pop: true }
        );
    }

    return (
        <Screen>
            <Header title={t('matches.title')} />
            <MatchList {...result} />
            {result.matches.length > 0 && (
                <BottomBar>
                    <Button
                        variant="secondary"
                        label={t('matches.reject')}
                        onPress={rejectMatches}
                        style={styles.action}
                    />
                </BottomBar>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
