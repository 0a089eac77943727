import { LANGUAGES, type Language } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow, type ListRowProps } from '@/components/list-row';
import { type Preferences, updatePreferences, usePreferences } from '@/lib/preferences';

const LANGUAGE_OPTIONS: Preferences['language'][] = ['system', ...LANGUAGES];
const APPEARANCE_OPTIONS: Preferences['appearance'][] = ['system', 'light', 'dark'];

/** Each language is named in itself, so that its speakers can find it from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    'zh-Hans': '简体中文',
    ja: '日本語',
};

export function PreferencesGroup(): ReactElement {
    const { t } = useTranslation('settings');
    const preferences = usePreferences();
    return (
        <ListGroup>
            <OptionRow
                title={t('language')}
                leading={<IconTile icon="language" color="tileBlue" />}
                options={LANGUAGE_OPTIONS}
                selectedOption={preferences.language}
                formatOption={(language) =>
                    language === 'system' ? t('options.system') : LANGUAGE_NAMES[language]
                }
                onSelect={(language) => updatePreferences({ language })}
            />
            <OptionRow
                title={t('appearance')}
                leading={<IconTile icon="moon" color="tilePurple" />}
                options={APPEARANCE_OPTIONS}
                selectedOption={preferences.appearance}
                formatOption={(appearance) => t(`options.${appearance}`)}
                onSelect={(appearance) => updatePreferences({ appearance })}
            />
        </ListGroup>
    );
}

type OptionRowProps<Option> = Pick<ListRowProps, 'title' | 'leading'> & {
    options: Option[];
    selectedOption: Option;
    formatOption: (option: Option) => string;
    onSelect: (option: Option) => void;
};

/** Shows the selected option, and opens a sheet with all of them. */
function OptionRow<Option>({
    title,
    leading,
    options,
    selectedOption,
    formatOption,
    onSelect,
}: OptionRowProps<Option>): ReactElement {
    const actions = options.map((option) => ({
        label: formatOption(option),
        isSelected: option === selectedOption,
        onPress: () => onSelect(option),
    }));
    return (
        <ListRow
            title={title}
            leading={leading}
            value={formatOption(selectedOption)}
            onPress={() => showActionSheet({ title, actions })}
        />
    );
}
