import { MISTAKE_TYPES, type MistakeType, type SuggestionInput } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/RowGroup';
import { createThemedStyles, RADII, type IconName } from '../../theme';

const INDICATOR_SIZE = 22;
const MISTAKE_ICONS: Record<MistakeType, IconName> = {
  wrongHours: 'clock',
  closed: 'doorClosed',
  wrongPosition: 'pin',
};

export function MistakeFields(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController<SuggestionInput, 'mistakeType'>({ name: 'mistakeType' });

  return (
    <>
      <Field
        label={t('suggestions.mistake.question')}
        error={fieldState.error && t('suggestions.mistake.typeRequired')}
      >
        <View role="radiogroup" aria-label={t('suggestions.mistake.question')}>
          <RowGroup>
            {MISTAKE_TYPES.map(type => (
              <ListRow
                key={type}
                role="radio"
                aria-checked={type === field.value}
                icon={MISTAKE_ICONS[type]}
                label={t(`suggestions.mistake.${type}.title`)}
                description={t(`suggestions.mistake.${type}.description`)}
                accessory={
                  type === field.value ? (
                    <Icon name="checkCircle" size={INDICATOR_SIZE} color="accent" />
                  ) : (
                    <View style={styles.unchecked} />
                  )
                }
                onPress={() => field.onChange(type)}
              />
            ))}
          </RowGroup>
        </View>
      </Field>
      <FormTextField<SuggestionInput>
        name="note"
        label={t('suggestions.mistake.note')}
        placeholder={field.value && t(`suggestions.mistake.${field.value}.placeholder`)}
        isOptional
        multiline
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  unchecked: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.textMuted,
  },
}));
