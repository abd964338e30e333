import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, toApiFailure } from '../../api/ApiFailure';
import { useGetRestaurantFeedbackQuery } from '../../api/reviews.api';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnVote, selectVoteCounts } from '../../store/votes.selectors';
import { toggleVote } from '../../store/votes.thunks';
import { createThemedStyles } from '../../theme';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { useShowToast } from '../feedback/Toast';

export function VoteButtons({ restaurantId }: { restaurantId: string }): ReactElement {
  // The response reaches the buttons through the votes slice.
  useGetRestaurantFeedbackQuery(restaurantId, { refetchOnMountOrArgChange: true });

  return (
    <ButtonRow>
      <VoteButton restaurantId={restaurantId} value="like" />
      <VoteButton restaurantId={restaurantId} value="dislike" />
    </ButtonRow>
  );
}

function VoteButton({
  restaurantId,
  value,
}: {
  restaurantId: string;
  value: 'like' | 'dislike';
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useDeviceServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const count = useAppSelector(state => selectVoteCounts(state, restaurantId)[`${value}Count`]);
  const isSelected = useAppSelector(state => selectOwnVote(state, restaurantId) === value);

  function handlePress(): void {
    haptics.trigger('selection');
    dispatch(toggleVote(restaurantId, value)).catch((error: unknown) => {
      const { title, message } = describeFailure(error, t);
      const reason = toApiFailure(error).kind === 'refused' ? message : `${title}.`;
      showToast({ message: t('reviews.votes.failed', { reason }) });
    });
  }

  return (
    <Button
      role="checkbox"
      aria-checked={isSelected}
      isCompact
      variant={isSelected ? 'tinted' : 'neutral'}
      icon={isSelected ? value : `${value}Outline`}
      label={t(`reviews.votes.${value}`, { count })}
      onPress={handlePress}
      style={[styles.button, isSelected && styles.selected]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { borderWidth: 1, borderColor: colors.control },
  selected: { borderColor: colors.accent },
}));
