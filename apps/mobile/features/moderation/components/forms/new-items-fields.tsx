import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { RemoteImage } from '@/components/remote-image';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useSeriesTint } from '@/features/catalogue';
import { createThemedStyles, RADIUS } from '@/theme';
import { type FormControl, getDraftUri, type newItemsFormSchema } from '../../rules/forms';
import { NameField } from './name-field';

const ODDS_FIELDS = ['regularOdds', 'secretOdds'] as const;

type ControlProps = { control: FormControl<typeof newItemsFormSchema> };

export function OddsFields({ control }: ControlProps): ReactElement {
    const { t } = useTranslation(['moderation', 'common']);
    const styles = useStyles();
    const isStacked = useIsLargeText();
    return (
        <View style={[styles.odds, !isStacked && styles.row]}>
            {ODDS_FIELDS.map((name) => (
                <View key={name} style={!isStacked && styles.column}>
                    <FormTextField
                        control={control}
                        name={name}
                        label={t(`newItems.${name}`)}
                        placeholder={t('form.optional')}
                        invalidMessage={t('common:tooLong', { max: LIMITS.rarityTextLength })}
                        keyboardType="numbers-and-punctuation"
                    />
                </View>
            ))}
        </View>
    );
}

function SecretToggle({ control, index }: ControlProps & { index: number }): ReactElement {
    const { t } = useTranslation('moderation');
    const { field } = useController({ control, name: `items.${index}.isSecret` });
    return (
        <Button
            role="checkbox"
            aria-checked={field.value}
            aria-label={t('newItems.secret', { position: index + 1 })}
            size="small"
            variant={field.value ? 'primary' : 'secondary'}
            icon={field.value ? 'checkmark-circle' : 'ellipse-outline'}
            label={t('item.secret')}
            onPress={() => field.onChange(!field.value)}
        />
    );
}

type NewItemCardsProps = ControlProps & { seriesId: string; onFocusName: (index: number) => void };

export function NewItemCards({ control, seriesId, onFocusName }: NewItemCardsProps): ReactElement {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    const backgroundColor = useSeriesTint(seriesId);
    const { fields, remove } = useFieldArray({ control, name: 'items' });
    return (
        <View style={styles.cards}>
            {fields.map(({ id, image }, index) => {
                const isLast = index === fields.length - 1;
                return (
                    <View key={id} style={styles.card}>
                        <RemoteImage
                            url={getDraftUri(image)}
                            contentFit="contain"
                            style={[styles.image, { backgroundColor }]}
                        />
                        <View style={styles.details}>
                            <NameField
                                control={control}
                                name={`items.${index}.name`}
                                label={t('newItems.name', { position: index + 1 })}
                                enterKeyHint={isLast ? 'done' : 'next'}
                                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                                onSubmitEditing={isLast ? undefined : () => onFocusName(index + 1)}
                            />
                            <View style={styles.actions}>
                                <SecretToggle control={control} index={index} />
                                {fields.length > 1 && (
                                    <IconButton
                                        icon="trash-outline"
                                        label={t('newItems.remove', { position: index + 1 })}
                                        color="mutedForeground"
                                        background="none"
                                        onPress={() => remove(index)}
                                    />
                                )}
                            </View>
                        </View>
                    </View>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    odds: { gap: 12 },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    cards: { gap: 10 },
    card: {
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    image: { width: '33%' },
    details: { flex: 1, gap: 4, padding: 12, paddingBottom: 6 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
