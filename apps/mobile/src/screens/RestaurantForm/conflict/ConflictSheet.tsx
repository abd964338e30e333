import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Field } from '../../../components/forms/Field';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetController } from '../../../components/sheets/useSheet';
import type { EditConflict } from '../../../store/editorDrafts/draftThunks';
import { EMPTY_FORM_VALUES, type FormFieldName } from '../../../store/editorDrafts/formValues';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { toggleItem } from '../listEdits';
import { FieldDiff } from './FieldDiff';

type Side = 'own' | 'remote';

interface ConflictSheetProps {
  controller: SheetController;
  conflict: EditConflict;
  confirmLabel: string;
  /** Receives the fields that take the other editor's value. */
  onResolve: (remoteFieldNames: FormFieldName[]) => void;
}

export function ConflictSheet({
  controller,
  conflict,
  confirmLabel,
  onResolve,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft, remoteVersion, changes } = conflict;
  const conflictingNames = changes.filter(change => change.isConflicting).map(change => change.name);
  const mergedNames = changes.filter(change => !change.isConflicting).map(change => change.name);
  const [acceptedNames, setAcceptedNames] = useState<FormFieldName[]>([]);

  function renderChange(name: FormFieldName, side: Side): ReactElement {
    return (
      <View style={styles.change}>
        <AppText variant="captionStrong" color="textMuted">
          {t(`restaurantForm.conflict.${side}`)}
        </AppText>
        <FieldDiff
          name={name}
          before={draft.savedVersion?.values ?? EMPTY_FORM_VALUES}
          after={side === 'own' ? draft.values : remoteVersion.values}
        />
      </View>
    );
  }

  function renderOption(name: FormFieldName, side: Side): ReactElement {
    const isSelected = acceptedNames.includes(name) === (side === 'remote');
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => setAcceptedNames(isSelected ? acceptedNames : toggleItem(acceptedNames, name))}
        style={[styles.card, styles.option, isSelected && styles.selected]}
      >
        {renderChange(name, side)}
        {isSelected ? <Icon name="checkCircle" size={20} color="accent" /> : <View style={styles.radio} />}
      </Touchable>
    );
  }

  return (
    <Sheet
      controller={controller}
      title={t('restaurantForm.conflict.title')}
      footer={
        <Button
          label={confirmLabel}
          onPress={() => controller.closeThen(() => onResolve([...mergedNames, ...acceptedNames]))}
        />
      }
    >
      <View style={styles.content}>
        <AppText color="textMuted">
          {t(`restaurantForm.conflict.${conflictingNames.length > 0 ? 'chooseMessage' : 'mergeMessage'}`)}
        </AppText>
        {conflictingNames.map(name => (
          <Field key={name} label={t(`restaurantForm.fields.${name}`)}>
            {renderOption(name, 'own')}
            {renderOption(name, 'remote')}
          </Field>
        ))}
        {mergedNames.map(name => (
          <Field key={name} label={t(`restaurantForm.fields.${name}`)}>
            <View style={styles.card}>{renderChange(name, 'remote')}</View>
          </Field>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: SPACING.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  option: { borderColor: colors.border, backgroundColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  change: { flex: 1, gap: 2 },
  radio: { width: 20, height: 20, borderWidth: 1.5, borderRadius: RADII.pill, borderColor: colors.textMuted },
}));
