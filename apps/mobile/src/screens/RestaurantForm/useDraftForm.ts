import type { RestaurantContent } from '@kerasma/shared';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createResolver } from '../../components/forms/createResolver';
import { editorDraftUpdated, type EditorDraft } from '../../store/editorDrafts.slice';
import type { RestaurantFormValues } from '../../store/editorDrafts/formValues';
import { parseFormValues, type ValidationRules } from '../../store/editorDrafts/parseFormValues';
import { useAppDispatch } from '../../store/hooks';

export type DraftForm = UseFormReturn<RestaurantFormValues, unknown, RestaurantContent>;

/** Creates the form, and writes its values to the draft in the store on every change. */
export function useDraftForm(
  { restaurantId, values }: EditorDraft,
  getRules: () => ValidationRules,
): DraftForm {
  const dispatch = useAppDispatch();
  const form = useForm({
    defaultValues: values,
    mode: 'onTouched',
    // The first invalid field may be on another tab, so the screen scrolls to it itself.
    shouldFocusError: false,
    resolver: createResolver((typedValues: RestaurantFormValues) => parseFormValues(typedValues, getRules())),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The store freezes what it receives, and react-hook-form mutates its own values.
        callback: state =>
          dispatch(editorDraftUpdated({ restaurantId, values: JSON.parse(JSON.stringify(state.values)) })),
      }),
    [dispatch, restaurantId, subscribe],
  );

  return form;
}
