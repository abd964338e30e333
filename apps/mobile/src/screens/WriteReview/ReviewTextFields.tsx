import { countCharacters, REVIEW_LIMITS, type FieldErrorCode, type ReviewInput } from '@kerasma/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormTextField';

function getLengthMessages(
  limits: { min: number; max: number },
  t: TFunction,
): Partial<Record<FieldErrorCode, string>> {
  const tooShort = t('reviews.form.tooShort', { min: limits.min });
  return { required: tooShort, tooShort, tooLong: t('reviews.form.tooLong', { max: limits.max }) };
}

export function ReviewTextFields(): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<ReviewInput>();
  const text = useWatch<ReviewInput, 'text'>({ name: 'text' });

  return (
    <>
      <FormTextField<ReviewInput>
        name="authorName"
        label={t('reviews.form.name')}
        placeholder={t('reviews.form.namePlaceholder')}
        errorMessages={getLengthMessages(REVIEW_LIMITS.authorName, t)}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('text')}
      />
      <FormTextField<ReviewInput>
        name="text"
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.textPlaceholder')}
        errorMessages={getLengthMessages(REVIEW_LIMITS.text, t)}
        counter={`${countCharacters(text.trim())} / ${REVIEW_LIMITS.text.max}`}
        multiline
      />
    </>
  );
}
