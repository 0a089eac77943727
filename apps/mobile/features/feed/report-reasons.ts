import { REPORT_REASON_CODES } from '@boxling/contract';
import { i18n } from '@/lib/i18n';

/** Translates the `reason` of a report if it is a code, and otherwise returns it as written. */
export function formatReportReason(reason: string): string {
    const code = REPORT_REASON_CODES.find((knownCode) => knownCode === reason);
    return code ? i18n.t(`feed:report.reasons.${code}`) : reason;
}
