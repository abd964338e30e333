import { GLOSSARY } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import mezeImage from '../../../assets/images/meze-table.jpg';
import { AppText } from '../../components/AppText';
import { BackgroundImage } from '../../components/BackgroundImage';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { PhotoScrim } from '../../components/PhotoScrim';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '../../theme';

export function GlossaryCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Glossary')} style={styles.card}>
      <BackgroundImage source={mezeImage} />
      <PhotoScrim edge="bottom" height="80%" opacity={0.9} />
      <View style={styles.texts}>
        <AppText variant="serifHeading" color="white">
          {t('glossary.title')}
        </AppText>
        <AppText variant="label" color="white">
          {t('glossary.teaser', { count: GLOSSARY.length })}
        </AppText>
      </View>
      <Icon name="chevronRight" color="white" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    padding: SPACING.lg,
    paddingTop: 116,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.black,
  },
  texts: { flex: 1, gap: 2 },
}));
