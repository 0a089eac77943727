import type { Language } from '@boxling/contract';
import type { Locale } from 'date-fns';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { zhCN } from 'date-fns/locale/zh-CN';
import { getLanguage, i18n } from './i18n';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, 'zh-Hans': zhCN, ja };

/** Formats a day in the app's language: "10 Jan 2027". */
export function formatDate(time: string | number): string {
    return format(time, 'PP', { locale: DATE_LOCALES[getLanguage()] });
}

/** Formats a time within a week before `now` as "2 hours ago", and an earlier one as its day. */
export function formatRelativeTime(timestamp: string, now: number): string {
    const ageMs = now - Date.parse(timestamp);
    if (ageMs < millisecondsInMinute) return i18n.t('justNow');
    if (ageMs >= millisecondsInWeek) return formatDate(timestamp);
    return formatDistanceStrict(timestamp, now, {
        addSuffix: true,
        roundingMethod: 'floor',
        locale: DATE_LOCALES[getLanguage()],
    });
}
