import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { Card } from '../../../components/layout/Card';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { selectUnsavedDrafts } from '../../../store/editorDrafts.slice';
import { useAppSelector } from '../../../store/hooks';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '../../../theme';

/** Opens the drafts with unsaved changes. The list lacks them offline, and when they are new or were deleted. */
export function UnsavedDraftsCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const options = useAppSelector(selectUnsavedDrafts).map(({ restaurantId, values }) => ({
    value: restaurantId,
    label: formatName(values).trim() || t('editor.restaurants.unnamed'),
  }));
  const [firstOption] = options;
  if (!firstOption) return null;

  function openForm(restaurantId: string): void {
    navigation.navigate('RestaurantForm', { restaurantId });
  }

  const hasSeveral = options.length > 1;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="edit"
        label={t('editor.restaurants.keptForLater')}
        description={
          hasSeveral ? t('editor.restaurants.count', { count: options.length }) : firstOption.label
        }
        onPress={hasSeveral ? sheet.open : () => openForm(firstOption.value)}
      />
      <OptionSheet
        controller={sheet}
        title={t('editor.restaurants.keptForLater')}
        options={options.map(option => ({ ...option, icon: 'edit' }))}
        onSelect={openForm}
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
