import { LIMITS } from '@boxling/contract';

const WHOLE_CODE = new RegExp(`\\b\\d{${LIMITS.codeLength}}\\b`);

/** Extracts the code's digits from typed or pasted `text`, such as a whole sentence of the e-mail. */
export function parseCode(text: string): string {
    const halfWidthText = text.normalize('NFKC');
    return (
        WHOLE_CODE.exec(halfWidthText)?.[0] ??
        halfWidthText.replace(/\D/g, '').slice(0, LIMITS.codeLength)
    );
}
