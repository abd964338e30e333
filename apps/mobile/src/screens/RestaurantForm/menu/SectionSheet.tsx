import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { useShowToast } from '../../../components/feedback/Toast';
import { TextField, type TextFieldProps } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetController } from '../../../components/sheets/useSheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import { useFormField } from '../fields/useFormField';
import { insertItem, removeItem, updateItem } from '../listEdits';
import { BLANK_SECTION } from './menuEdits';

export function SectionSheet({
  controller,
  sectionIndex,
}: {
  controller: SheetController;
  sectionIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const showToast = useShowToast();
  const { value: menu, updateValue, getError } = useFormField('menu');
  const nameGreekRef = useRef<TextInput>(null);
  const section = menu[sectionIndex] ?? BLANK_SECTION;

  function getFieldProps(name: 'name' | 'nameGreek'): Partial<TextFieldProps> {
    return {
      value: section[name],
      error: getError(`${sectionIndex}.${name}`),
      onChangeText: text =>
        updateValue(current => updateItem(current, sectionIndex, item => ({ ...item, [name]: text }))),
    };
  }

  function removeWithUndo(): void {
    const name = formatName(section) || t('restaurantForm.menu.unnamedSection');
    updateValue(current => removeItem(current, sectionIndex));
    showToast({
      message: t('restaurantForm.menu.removed', { name }),
      action: {
        label: t('common.undo'),
        onPress: () => updateValue(current => insertItem(current, sectionIndex, section)),
      },
    });
  }

  return (
    <Sheet
      controller={controller}
      title={t('restaurantForm.menu.section')}
      footer={<Button label={t('common.done')} onPress={controller.close} />}
    >
      <View style={styles.fields}>
        <TextField
          {...getFieldProps('name')}
          label={t('restaurantForm.menu.sectionName')}
          placeholder={t('restaurantForm.menu.sectionPlaceholder')}
          autoFocus={section.name === ''}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => nameGreekRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('nameGreek')}
          ref={nameGreekRef}
          label={t('restaurantForm.menu.sectionNameGreek')}
          placeholder={t('restaurantForm.menu.sectionPlaceholderGreek')}
          isOptional
          enterKeyHint="done"
          onSubmitEditing={controller.close}
        />
        <TextButton
          icon="trash"
          color="danger"
          label={t('restaurantForm.menu.removeSection')}
          onPress={() => controller.closeThen(removeWithUndo)}
          style={styles.remove}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  remove: { alignSelf: 'flex-start', marginTop: -SPACING.xs },
});
