import type { CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { MenuImages } from './MenuImages';
import { MenuList } from './MenuList';

export function MenuSection({
  restaurant: { menu, menuImageUrls },
}: {
  restaurant: CatalogRestaurant;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeader title={t('detail.tabs.menu')} />
      {menu.length > 0 && <MenuList menu={menu} />}
      {menuImageUrls.length > 0 && <MenuImages urls={menuImageUrls} hasTitle={menu.length > 0} />}
      {menu.length + menuImageUrls.length === 0 && (
        <AppText color="textMuted">{t('detail.menu.empty')}</AppText>
      )}
    </View>
  );
}
