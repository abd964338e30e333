import type { SuggestionInput } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Introduction } from '../../components/prose/Introduction';
import { SendSuggestionBar } from '../../components/suggestions/SendSuggestionBar';
import { useSuggestionForm } from '../../components/suggestions/useSuggestionForm';
import type { ScreenProps } from '../../navigation/routes';
import { selectSuggestionDraft } from '../../store/suggestionDrafts.slice';
import { CuisineField } from './CuisineField';

const BLANK_SUGGESTION: SuggestionInput = { name: '', town: '', cuisine: '', note: '', contact: '' };

export function SuggestPlaceScreen({ route }: ScreenProps<'SuggestPlace'>): ReactElement {
  const { t } = useTranslation();
  const { form, ...sending } = useSuggestionForm(
    state => selectSuggestionDraft(state, route.params?.draftId) ?? BLANK_SUGGESTION,
  );

  return (
    <Screen>
      <ScreenHeader title={t('suggestions.form.title')} />
      <FormProvider {...form}>
        <ScreenScrollView>
          <Introduction headline={t('suggestions.form.headline')} text={t('suggestions.form.intro')} />
          <FormTextField<SuggestionInput>
            name="name"
            label={t('suggestions.form.name')}
            errorMessages={{ required: t('suggestions.form.nameRequired') }}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('town')}
          />
          <FormTextField<SuggestionInput>
            name="town"
            label={t('suggestions.form.town')}
            errorMessages={{ required: t('suggestions.form.townRequired') }}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <CuisineField />
          <FormTextField<SuggestionInput>
            name="note"
            label={t('suggestions.form.note')}
            placeholder={t('suggestions.form.notePlaceholder')}
            isOptional
            multiline
          />
          <FormTextField<SuggestionInput>
            name="contact"
            label={t('suggestions.form.contact')}
            isOptional
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            inputMode="url"
            returnKeyType="done"
          />
        </ScreenScrollView>
      </FormProvider>
      <SendSuggestionBar label={t('suggestions.form.send')} {...sending} />
    </Screen>
  );
}
