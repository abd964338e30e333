import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Photo } from '../../../components/Photo';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../i18n/useLanguage';
import type { FormFieldName, RestaurantFormValues } from '../../../store/editorDrafts/formValues';
import { SPACING } from '../../../theme';
import { describeField } from './describeField';

interface FieldDiffProps {
  name: FormFieldName;
  before: RestaurantFormValues;
  after: RestaurantFormValues;
}

/** Shows the lines of a field that a change removed and added. Photos are shown as they are after it. */
export function FieldDiff({ name, before, after }: FieldDiffProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatters = useFormatters();
  const linesBefore = describeField(name, before, language, formatters).filter(Boolean);
  const linesAfter = describeField(name, after, language, formatters).filter(Boolean);

  if (name === 'photoUrls' || name === 'menuImageUrls') {
    return (
      <View style={styles.photos}>
        {linesAfter.map(url => (
          <Photo key={url} url={url} size="thumbnail" style={styles.photo} />
        ))}
        {linesAfter.length === 0 && <AppText color="textMuted">{t('restaurantForm.conflict.empty')}</AppText>}
      </View>
    );
  }

  const removedLines = linesBefore.filter(line => !linesAfter.includes(line));
  const addedLines = linesAfter.filter(line => !linesBefore.includes(line));
  return (
    <View>
      {removedLines.map((line, index) => (
        <AppText
          key={`removed.${index}`}
          accessibilityHint={t('restaurantForm.conflict.removed')}
          color="textMuted"
          numberOfLines={2}
          style={styles.removed}
        >
          {line}
        </AppText>
      ))}
      {addedLines.map((line, index) => (
        <AppText key={`added.${index}`} accessibilityHint={t('restaurantForm.conflict.added')}>
          {line}
        </AppText>
      ))}
      {linesAfter.length === 0 && <AppText>{t('restaurantForm.conflict.empty')}</AppText>}
      {removedLines.length + addedLines.length === 0 && linesAfter.length > 0 && (
        <AppText>{t('restaurantForm.conflict.reordered')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  photo: { width: 48, height: 48, borderRadius: SPACING.sm },
  removed: { textDecorationLine: 'line-through' },
});
