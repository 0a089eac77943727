import { CONFIDENT_MATCH_SCORE } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { SectionTitle } from '@/components/section-title';
import { SCREEN_MARGIN } from '@/theme';
import type { Match, MatchResult } from '../hooks/use-find-matches';
import { BestMatchCard } from './best-match-card';
import { MatchRow } from './match-row';

export function MatchList({ cropUri, matches }: MatchResult): ReactElement {
    const { t } = useTranslation('identify');
    const navigation = useNavigation();
    const [bestMatch, ...otherMatches] = matches;

    function openMatch({ item }: Match): void {
        navigation.navigate('Item', { itemId: item.id });
    }

    if (!bestMatch) {
        return (
            <EmptyState
                icon="images-outline"
                title={t('matches.emptyTitle')}
                message={t('matches.emptyMessage')}
                action={{ label: t('search'), onPress: () => navigation.navigate('Search') }}
            />
        );
    }

    return (
        <ScrollView contentContainerStyle={styles.content}>
            {bestMatch.score < CONFIDENT_MATCH_SCORE && (
                <ListGroup style={styles.warning}>
                    <ListRow
                        title={t('matches.uncertainTitle')}
                        titleVariant="headline"
                        subtitle={t('matches.uncertainMessage')}
                        leading={<IconTile icon="help" color="tileOrange" />}
                    />
                </ListGroup>
            )}
            <BestMatchCard
                match={bestMatch}
                cropUri={cropUri}
                onPress={() => openMatch(bestMatch)}
            />
            {otherMatches.length > 0 && (
                <SectionTitle variant="headline">{t('matches.others')}</SectionTitle>
            )}
            <ListGroup>
                {otherMatches.map((match) => (
                    <MatchRow key={match.item.id} match={match} onPress={() => openMatch(match)} />
                ))}
            </ListGroup>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { padding: SCREEN_MARGIN, paddingTop: 4 },
    warning: { marginBottom: 12 },
});
