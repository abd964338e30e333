import type { CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, FONTS, RADII, SPACING, type IconName } from '../../theme';
import { listContactLinks, type ContactField } from './listContactLinks';

const CONTACT_ICONS: Record<ContactField, IconName> = {
  phone: 'call',
  website: 'globe',
  facebook: 'facebook',
  email: 'email',
};

export function ContactActions({ restaurant }: { restaurant: CatalogRestaurant }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUrl } = useExternalLinks();
  const isLargeText = useIsLargeText();
  const links = listContactLinks(restaurant);
  if (links.length === 0) return null;

  return (
    <View style={styles.row}>
      {links.map(({ field, url }) => (
        <Touchable
          key={field}
          onPress={() => openUrl(url)}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <Icon name={CONTACT_ICONS[field]} size={17} color="accent" />
          <AppText variant="badge" style={styles.label}>
            {t(`detail.contacts.${field}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '40%' },
  label: { fontFamily: FONTS.medium },
}));
