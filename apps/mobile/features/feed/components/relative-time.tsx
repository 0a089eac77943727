import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/text';
import { formatRelativeTime } from '@/lib/dates';

const UPDATE_INTERVAL_MS = 60_000;

export function RelativeTime({ timestamp }: { timestamp: string }): ReactElement {
    // Renders again when the language changes.
    useTranslation();
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return (
        <Text variant="footnote" color="mutedForeground" numberOfLines={1}>
            {formatRelativeTime(timestamp, now)}
        </Text>
    );
}
