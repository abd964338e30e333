import type { SuggestionInput } from '@kerasma/shared';
import { useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useSendSuggestionMutation } from '../../api/suggestions.api';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useOnFormChange } from '../../hooks/useOnFormChange';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { parseSuggestionDraft, type SuggestionDraft } from '../../store/parseSuggestionDraft';
import type { RootState } from '../../store/store';
import { suggestionDraftDiscarded, suggestionDraftSaved } from '../../store/suggestionDrafts.slice';
import { useShowToast } from '../feedback/Toast';
import { createResolver } from '../forms/createResolver';
import { describeSentSuggestion } from './describeSentSuggestion';

export interface SuggestionForm {
  form: UseFormReturn<SuggestionDraft, unknown, SuggestionInput>;
  submit: () => void;
  isSending: boolean;
  error: unknown;
}

const resolver = createResolver(parseSuggestionDraft);

function isBlank({ name, town, cuisine, note, contact }: SuggestionInput): boolean {
  return [name, town, cuisine, note, contact].every(text => !text?.trim());
}

/** An invalid text field scrolls into view when it takes the focus. The choice of mistake cannot take it. */
function revealMistakeTypeError(errors: FieldErrors<SuggestionInput>): void {
  if (errors.mistakeType) Keyboard.dismiss();
}

/** Keeps each edit as a draft, and leaves the screen once the suggestion is sent. */
export function useSuggestionForm(getInitialValues: (state: RootState) => SuggestionInput): SuggestionForm {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [sendSuggestion, { isLoading: isSending, error }] = useSendSuggestionMutation();
  const [defaultValues] = useState<SuggestionDraft>(() => ({
    id: createUuid(),
    ...getInitialValues(store.getState()),
  }));
  const form = useForm({ resolver, defaultValues });

  useOnFormChange(form.subscribe, draft =>
    dispatch(isBlank(draft) ? suggestionDraftDiscarded(draft.id) : suggestionDraftSaved(draft)),
  );

  async function sendDraft(input: SuggestionInput): Promise<void> {
    Keyboard.dismiss();
    const { data: suggestion } = await sendSuggestion(input);
    haptics.trigger(suggestion ? 'success' : 'error');
    if (!suggestion) return;

    showToast({
      message: describeSentSuggestion(suggestion, t),
    });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    form,
    submit: () => void form.handleSubmit(sendDraft, revealMistakeTypeError)(),
    isSending,
    error,
  };
}
