import { dequal } from 'dequal';
import type { EditorDraft } from '../editorDrafts.slice';
import {
  EMPTY_FORM_VALUES,
  FORM_FIELD_NAMES,
  toFormValues,
  type FormFieldName,
  type RestaurantFormValues,
} from './formValues';
import { parseFormValues } from './parseFormValues';

export interface RemoteChange {
  name: FormFieldName;
  /** True when this editor changed the same field to another value. */
  isConflicting: boolean;
}

/** Lists the fields that another editor changed since `draft` was last loaded or saved. */
export function findRemoteChanges(draft: EditorDraft, remoteValues: RestaurantFormValues): RemoteChange[] {
  const savedValues = draft.savedVersion?.values ?? EMPTY_FORM_VALUES;
  // Parsing first keeps `28210 12345` from differing from `+30 2821 012345`.
  const parsed = parseFormValues(draft.values, 'draft');
  const ownValues = parsed.ok ? toFormValues(parsed.value) : draft.values;
  const knownVersions = [savedValues, ownValues, draft.unconfirmedValues ?? savedValues];

  return FORM_FIELD_NAMES.filter(name =>
    knownVersions.every(values => !dequal(values[name], remoteValues[name])),
  ).map(name => ({ name, isConflicting: !dequal(ownValues[name], savedValues[name]) }));
}
