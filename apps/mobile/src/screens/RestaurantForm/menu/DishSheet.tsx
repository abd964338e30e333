import { RESTAURANT_MAX_COUNTS } from '@kerasma/shared';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { TextButton } from '../../../components/controls/TextButton';
import { useShowToast } from '../../../components/feedback/Toast';
import { Field } from '../../../components/forms/Field';
import { TextField, type TextFieldProps } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetController } from '../../../components/sheets/useSheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { isBlankDish, type DishValues } from '../../../store/editorDrafts/formValues';
import { SPACING } from '../../../theme';
import { useFormField } from '../fields/useFormField';
import {
  BLANK_DISH,
  countDishes,
  getDish,
  getEndPosition,
  insertDish,
  moveDish,
  removeDish,
  updateDish,
  type DishPosition,
} from './menuEdits';

interface DishSheetProps {
  controller: SheetController;
  position: DishPosition;
  onPositionChange: (position: DishPosition) => void;
}

/** Writes each keystroke to the form, so closing the sheet loses nothing. */
export function DishSheet({ controller, position, onPositionChange }: DishSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const showToast = useShowToast();
  const { value: menu, updateValue, getError } = useFormField('menu');
  const nameRef = useRef<TextInput>(null);
  const nameGreekRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);
  const dish = getDish(menu, position) ?? BLANK_DISH;
  const isBlank = isBlankDish(dish);

  function getFieldProps(name: keyof DishValues): Partial<TextFieldProps> {
    return {
      value: dish[name],
      error: getError(`${position.sectionIndex}.dishes.${position.dishIndex}.${name}`),
      onChangeText: text => updateValue(current => updateDish(current, position, { [name]: text })),
    };
  }

  function moveToSection(sectionIndex: number): void {
    if (sectionIndex === position.sectionIndex) return;
    const target = getEndPosition(menu, sectionIndex);
    updateValue(current => moveDish(current, position, target));
    onPositionChange(target);
  }

  function addNextDish(): void {
    const target = { ...position, dishIndex: position.dishIndex + 1 };
    updateValue(current => insertDish(current, target, BLANK_DISH));
    onPositionChange(target);
    nameRef.current?.focus();
  }

  function removeWithUndo(): void {
    updateValue(current => removeDish(current, position));
    showToast({
      message: t('restaurantForm.menu.removed', {
        name: formatName(dish) || t('restaurantForm.menu.unnamedDish'),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => updateValue(current => insertDish(current, position, dish)),
      },
    });
  }

  return (
    <Sheet
      controller={controller}
      title={t('restaurantForm.menu.dish')}
      footer={
        <ButtonRow>
          <Button
            variant="neutral"
            label={t('restaurantForm.menu.addAnother')}
            disabled={isBlank || countDishes(menu) >= RESTAURANT_MAX_COUNTS.menu}
            onPress={addNextDish}
          />
          <Button label={t('common.done')} onPress={controller.close} />
        </ButtonRow>
      }
    >
      <View style={styles.fields}>
        <TextField
          {...getFieldProps('name')}
          ref={nameRef}
          label={t('restaurantForm.menu.dishName')}
          autoFocus={isBlank}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => nameGreekRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('nameGreek')}
          ref={nameGreekRef}
          label={t('restaurantForm.menu.dishNameGreek')}
          isOptional
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => priceRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('price')}
          ref={priceRef}
          label={t('restaurantForm.menu.dishPrice')}
          isOptional
          inputMode="decimal"
          enterKeyHint="done"
        />
        {menu.length > 1 && (
          <Field label={t('restaurantForm.menu.section')}>
            <ChipGroup>
              {menu.map((section, sectionIndex) => (
                <Chip
                  key={sectionIndex}
                  role="radio"
                  label={formatName(section) || t('restaurantForm.menu.unnamedSection')}
                  isSelected={sectionIndex === position.sectionIndex}
                  onPress={() => moveToSection(sectionIndex)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
        <TextButton
          icon="trash"
          color="danger"
          label={t('restaurantForm.menu.removeDish')}
          disabled={isBlank}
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
