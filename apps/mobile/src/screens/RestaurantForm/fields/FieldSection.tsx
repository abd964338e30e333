import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '../../../components/forms/Field';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import type { FormFieldName } from '../../../store/editorDrafts/formValues';
import { SPACING } from '../../../theme';
import { FieldAnchor } from './TabScrollView';

interface FieldSectionProps extends Pick<FieldProps, 'error' | 'hint'> {
  name: FormFieldName;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  /** False while a FieldAnchor among the children marks the invalid entry. */
  isAnchor?: boolean;
  children: ReactNode;
}

/** A field that is too tall for a note underneath, so its hint or error follows its title. */
export function FieldSection({
  name,
  accessory,
  isAnchor,
  error,
  hint,
  children,
}: FieldSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FieldAnchor name={name} isActive={isAnchor}>
      <View>
        <SectionHeader title={t(`restaurantForm.fields.${name}`)}>{accessory}</SectionHeader>
        <Field error={error} hint={hint} style={styles.note}>
          {null}
        </Field>
      </View>
      {children}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
