import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list-group';
import { ContactCard } from '../components/contact-card';
import { ExplanationRow } from '../components/explanation-row';
import { PageIntro } from '../components/page-intro';
import { SettingsPage } from '../components/settings-page';

const GUIDELINES = [
    { key: 'kindness', icon: 'heart', color: 'tilePink' },
    { key: 'ownContent', icon: 'camera', color: 'tileBlue' },
    { key: 'trading', icon: 'swap-horizontal', color: 'tileGreen' },
    { key: 'privacy', icon: 'lock-closed', color: 'tilePurple' },
    { key: 'reporting', icon: 'flag', color: 'tileOrange' },
] as const;

export function GuidelinesScreen(): ReactElement {
    const { t } = useTranslation('settings');
    return (
        <SettingsPage title={t('guidelines.title')}>
            <PageIntro title={t('guidelines.heading')} text={t('guidelines.intro')} />
            <ListGroup>
                {GUIDELINES.map(({ key, icon, color }) => (
                    <ExplanationRow
                        key={key}
                        icon={icon}
                        color={color}
                        title={t(`guidelines.${key}.title`)}
                        text={t(`guidelines.${key}.text`)}
                    />
                ))}
            </ListGroup>
            <ContactCard />
        </SettingsPage>
    );
}
