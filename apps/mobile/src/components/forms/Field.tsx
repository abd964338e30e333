import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface FieldProps {
  label?: string;
  isOptional?: boolean;
  /** Translated. Replaces `hint`. */
  error?: string;
  hint?: string;
  /** Shown under the right edge, such as "5 / 1000". */
  counter?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above an input or a group of chips, and its error or hint below. */
export function Field({
  label,
  isOptional,
  error,
  hint,
  counter,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <View style={styles.labels}>
          <AppText variant="labelStrong">{label}</AppText>
          {isOptional && (
            <AppText variant="caption" color="textMuted">
              {t('common.optional')}
            </AppText>
          )}
        </View>
      )}
      {children}
      {!!(error || hint || counter) && (
        <View style={styles.notes}>
          {!!error && (
            <View style={styles.errorIcon}>
              <Icon name="alert" size={13} color="danger" />
            </View>
          )}
          <AppText
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            style={styles.note}
          >
            {error || hint}
          </AppText>
          {!!counter && (
            <AppText variant="caption" color="textMuted">
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  notes: { flexDirection: 'row', gap: 6 },
  errorIcon: { paddingTop: 2.5 },
  note: { flex: 1 },
});
