import type { RestaurantContent, RestaurantStatus } from '@kerasma/shared';
import { dequal } from 'dequal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toApiFailure, type ApiFailure } from '../../api/ApiFailure';
import { useShowToast } from '../../components/feedback/Toast';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { selectEditorDraft, type EditorDraft } from '../../store/editorDrafts.slice';
import {
  changeStatus,
  deleteRestaurant,
  rebaseDraft,
  saveDraft,
  type EditConflict,
} from '../../store/editorDrafts/draftThunks';
import {
  EMPTY_FORM_VALUES,
  FORM_FIELD_NAMES,
  getFieldNames,
  replaceFields,
  toFormValues,
  type FormFieldName,
} from '../../store/editorDrafts/formValues';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { useDraftForm, type DraftForm } from './useDraftForm';

export type SubmitAction = 'save' | 'publish';
type EditorAction = SubmitAction | 'unpublish' | 'delete';

interface EditorCallbacks {
  onRefused: (firstInvalidField: FormFieldName) => void;
  onConflict: (conflict: EditConflict) => void;
  onDeleted: () => void;
}

export interface RestaurantEditor {
  form: DraftForm;
  /** Absent until the server has the restaurant. */
  status: RestaurantStatus | undefined;
  /** The last action that submitted the form, until one succeeds. */
  submitAction: SubmitAction | undefined;
  runningAction: EditorAction | undefined;
  failure: ApiFailure | undefined;
  submitForm: (action: SubmitAction) => void;
  /** Takes `remoteFieldNames` from the other editor's version, then submits again. */
  resolveConflict: (conflict: EditConflict, remoteFieldNames: FormFieldName[]) => void;
  unpublishRestaurant: () => void;
  deleteDraft: () => void;
  discardChanges: () => void;
}

export function useRestaurantEditor(initialDraft: EditorDraft, callbacks: EditorCallbacks): RestaurantEditor {
  const { restaurantId } = initialDraft;
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const status = useAppSelector(state => selectEditorDraft(state, restaurantId)?.savedVersion?.status);
  const [submitAction, setSubmitAction] = useState<SubmitAction>();
  const [runningAction, setRunningAction] = useState<EditorAction>();
  const [failure, setFailure] = useState<ApiFailure>();

  /** Reads the store, because a save can find that another editor changed the status. */
  function isPublished(): boolean {
    return selectEditorDraft(store.getState(), restaurantId)?.savedVersion?.status === 'published';
  }

  // The resolver runs in the same event as the press, before `submitAction` has been rendered.
  const isPublishing = useRef(false);
  const form = useDraftForm(initialDraft, () =>
    isPublishing.current || isPublished() ? 'publishing' : 'draft',
  );

  function reportRefusal(errorPaths: string[]): void {
    haptics.trigger('error');
    callbacks.onRefused(getFieldNames(errorPaths)[0] ?? 'name');
  }

  function reportFailure(apiFailure: ApiFailure): void {
    const fieldErrors = (apiFailure.kind === 'refused' && apiFailure.fieldErrors) || {};
    const invalidFields = getFieldNames(Object.keys(fieldErrors));
    if (invalidFields.length === 0) return setFailure(apiFailure);

    for (const name of invalidFields) form.setError(name, { type: fieldErrors[name] ?? 'invalid' });
    reportRefusal(invalidFields);
  }

  async function runAction(action: EditorAction, sendRequests: () => Promise<void>): Promise<void> {
    setFailure(undefined);
    setRunningAction(action);
    await sendRequests().catch((error: unknown) => reportFailure(toApiFailure(error)));
    setRunningAction(undefined);
  }

  async function sendContent(action: SubmitAction, content: RestaurantContent): Promise<void> {
    const submittedValues = form.getValues();
    const conflict = await dispatch(saveDraft(restaurantId, content));
    if (conflict) return callbacks.onConflict(conflict);

    // Shows the values as they were stored, except in fields that were edited during the request.
    const values = form.getValues();
    const uneditedFields = FORM_FIELD_NAMES.filter(name => dequal(values[name], submittedValues[name]));
    form.reset(replaceFields(values, toFormValues(content), uneditedFields));

    if (action === 'publish') await dispatch(changeStatus(restaurantId, 'published'));
    isPublishing.current = false;
    setSubmitAction(undefined);
    haptics.trigger('success');
    const savedMessage = isPublished() ? 'savedAndLive' : 'saved';
    showToast({ message: t(`restaurantForm.${action === 'publish' ? 'published' : savedMessage}`) });
  }

  function submitForm(action: SubmitAction): void {
    Keyboard.dismiss();
    isPublishing.current = action === 'publish';
    setSubmitAction(action);
    // A failure is reported after `handleSubmit`, which would overwrite the server's field errors.
    void runAction(
      action,
      form.handleSubmit(
        content => sendContent(action, content),
        errors => reportRefusal(Object.keys(errors)),
      ),
    );
  }

  return {
    form,
    status,
    submitAction,
    runningAction,
    failure,
    submitForm,
    resolveConflict({ remoteVersion }, remoteFieldNames) {
      form.reset(replaceFields(form.getValues(), remoteVersion.values, remoteFieldNames));
      dispatch(rebaseDraft(restaurantId, remoteVersion));
      submitForm(submitAction ?? 'save');
    },
    unpublishRestaurant: () =>
      void runAction('unpublish', async () => {
        await dispatch(changeStatus(restaurantId, 'unpublished'));
        showToast({ message: t('restaurantForm.unpublished') });
      }),
    deleteDraft: () =>
      void runAction('delete', async () => {
        await dispatch(deleteRestaurant(restaurantId));
        showToast({ message: t('restaurantForm.deleted') });
        callbacks.onDeleted();
      }),
    discardChanges() {
      form.reset(
        selectEditorDraft(store.getState(), restaurantId)?.savedVersion?.values ?? EMPTY_FORM_VALUES,
      );
    },
  };
}
