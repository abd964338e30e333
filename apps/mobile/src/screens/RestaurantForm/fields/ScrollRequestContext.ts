import { createContext } from 'react';
import type { FormFieldName } from '../../../store/editorDrafts/formValues';

/** A new object for each request, so that the same field can be requested twice. */
export interface ScrollRequest {
  fieldName: FormFieldName;
}

export const ScrollRequestContext = createContext<ScrollRequest | undefined>(undefined);
