import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { RestaurantSection } from './restaurants/RestaurantSection';

export function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen>
      <PageTitle title={t('editor.title')}>
        <IconButton
          icon="add"
          label={t('editor.addRestaurant')}
          variant="primary"
          onPress={() => navigation.navigate('RestaurantForm')}
        />
      </PageTitle>
      <RestaurantSection />
    </Screen>
  );
}
