import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { Card } from '../../../components/layout/Card';
import { useAppNavigation } from '../../../navigation/routes';
import { NEW_DRAFT_KEY, selectHasEditorDraft } from '../../../store/editorDrafts.slice';
import { useAppSelector } from '../../../store/hooks';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '../../../theme';

/** Leads back to a new restaurant that exists only on this phone. Renders nothing without one. */
export function UnsavedRestaurantRow(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (!useAppSelector(state => selectHasEditorDraft(state, NEW_DRAFT_KEY))) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        icon="edit"
        label={t('editor.restaurants.unsavedNew')}
        description={t('editor.restaurants.continueEditing')}
        onPress={() => navigation.navigate('RestaurantForm')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginTop: 6,
    marginBottom: SPACING.xs,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: 0,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderColor: colors.accent,
  },
}));
