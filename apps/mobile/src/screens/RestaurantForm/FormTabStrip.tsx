import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TabStrip } from '../../components/controls/TabStrip';
import { Touchable } from '../../components/controls/Touchable';
import { Banner } from '../../components/feedback/Banner';
import { joinTextParts } from '../../i18n/formatters';
import { getFieldNames, type FormFieldName } from '../../store/editorDrafts/formValues';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { FORM_TABS, TAB_BY_FIELD, type FormTab } from './formTabs';
import type { SubmitAction } from './useRestaurantEditor';

interface FormTabStripProps {
  tab: FormTab;
  submitAction: SubmitAction | undefined;
  /** The field that the form last scrolled to. */
  shownField: FormFieldName | undefined;
  onTabChange: (tab: FormTab) => void;
  onShowField: (name: FormFieldName) => void;
}

/** The tabs with their error dots, and after a refusal a summary that steps through the invalid fields. */
export function FormTabStrip({
  tab,
  submitAction,
  shownField,
  onTabChange,
  onShowField,
}: FormTabStripProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState();
  // On a small phone the summary and the keyboard together would leave no room for the field.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const invalidFields = getFieldNames(Object.keys(errors));
  const nextField =
    invalidFields[invalidFields.findIndex(name => name === shownField) + 1] ?? invalidFields[0];
  const titleKey = submitAction === 'publish' ? 'errorsBeforePublishing' : 'errorsBeforeSaving';

  return (
    <>
      <TabStrip
        value={tab}
        onChange={onTabChange}
        tabs={FORM_TABS.map(value => ({
          value,
          label: t(`restaurantForm.tabs.${value}`),
          hasError: invalidFields.some(name => TAB_BY_FIELD[name] === value),
        }))}
      />
      {submitAction && nextField && !isKeyboardVisible && (
        <Touchable
          accessibilityHint={t('restaurantForm.showNextError')}
          onPress={() => onShowField(nextField)}
          style={styles.summary}
        >
          <Banner
            icon="alert"
            tone="danger"
            title={t(`restaurantForm.${titleKey}`, { count: invalidFields.length })}
            message={joinTextParts(invalidFields.map(name => t(`restaurantForm.fields.${name}`)))}
          />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
