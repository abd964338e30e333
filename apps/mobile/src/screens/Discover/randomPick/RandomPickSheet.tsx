import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Banner } from '../../../components/feedback/Banner';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetController } from '../../../components/sheets/useSheet';
import { useOpenRestaurant } from '../../../hooks/useOpenRestaurant';
import { selectRestaurant } from '../../../store/catalog/catalog.selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { drawRestaurant, drawWithLockedFilters } from '../../../store/randomPick.slice';
import { LockedFilterChips } from './LockedFilterChips';
import { RandomPickCard } from './RandomPickCard';

export function RandomPickSheet({ controller }: { controller: SheetController }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRestaurant = useOpenRestaurant();
  const current = useAppSelector(state => state.randomPick.current);
  const restaurant = useAppSelector(state => current && selectRestaurant(state, current.restaurantId));

  function openDetails(restaurantId: string): void {
    controller.closeThen(() => openRestaurant(restaurantId));
  }

  const actions = restaurant ? (
    <ButtonRow>
      <Button
        icon="shuffle"
        label={t('randomPick.shakeAgain')}
        variant="tinted"
        onPress={() => dispatch(drawRestaurant())}
      />
      <Button label={t('randomPick.open')} onPress={() => openDetails(restaurant.id)} />
    </ButtonRow>
  ) : (
    <Button
      icon="unlock"
      label={t('randomPick.unlockAll')}
      onPress={() => dispatch(drawWithLockedFilters({}))}
    />
  );

  return (
    <Sheet controller={controller} title={t('randomPick.title')} footer={actions}>
      {restaurant ? (
        <RandomPickCard
          restaurant={restaurant}
          fallbackReason={current?.fallbackReason}
          onPress={() => openDetails(restaurant.id)}
        />
      ) : (
        <Banner
          icon="lock"
          tone="warning"
          title={t('randomPick.noMatch.title')}
          message={t('randomPick.noMatch.message')}
        />
      )}
      <LockedFilterChips />
    </Sheet>
  );
}
