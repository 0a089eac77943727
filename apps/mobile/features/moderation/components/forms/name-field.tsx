import { LIMITS } from '@boxling/contract';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form-text-field';

type NameFieldProps<Values extends FieldValues, Output> = Omit<
    ComponentProps<typeof FormTextField<Values, Output>>,
    'invalidMessage'
>;

export function NameField<Values extends FieldValues, Output>(
    props: NameFieldProps<Values, Output>
): ReactElement {
    const { t } = useTranslation('moderation');
    return (
        <FormTextField
            invalidMessage={t('form.invalidName', { max: LIMITS.catalogueNameLength })}
            autoCapitalize="words"
            autoCorrect={false}
            {...props}
        />
    );
}
