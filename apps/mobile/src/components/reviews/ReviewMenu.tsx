import type { Review } from '@kerasma/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveReviewMutation } from '../../api/moderation.api';
import { useDeleteReviewMutation, useFlagReviewMutation } from '../../api/reviews.api';
import { useShowFailure } from '../../hooks/useShowFailure';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { authorHidden, authorShown, selectIsReviewFlagged } from '../../store/reviews.slice';
import { selectIsEditor } from '../../store/session.slice';
import { useShowToast } from '../feedback/Toast';
import { useRequestConfirmation } from '../sheets/Confirmation';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';
import { useSheet, type SheetController } from '../sheets/useSheet';

type ConfirmedAction = 'delete' | 'flag' | 'remove';
type ReviewAction = ConfirmedAction | 'edit' | 'hideAuthor';

const ACTION_APPEARANCES: Record<ReviewAction, Pick<SheetOption<ReviewAction>, 'icon' | 'isDestructive'>> = {
  edit: { icon: 'edit' },
  delete: { icon: 'trash', isDestructive: true },
  flag: { icon: 'flag' },
  hideAuthor: { icon: 'userHidden' },
  remove: { icon: 'block', isDestructive: true },
};

/** One sheet for a whole list: render `menu`, and give each row the stable `openMenu`. */
export function useReviewMenu(): { openMenu: (review: Review) => void; menu: ReactElement | undefined } {
  const [review, setReview] = useState<Review>();
  const sheet = useSheet();
  const { open } = sheet;

  const openMenu = useCallback(
    (selectedReview: Review) => {
      setReview(selectedReview);
      open();
    },
    [open],
  );
  return { openMenu, menu: review && <ReviewMenu controller={sheet} review={review} /> };
}

function listActions(
  review: Review,
  { isFlagged, isEditor }: { isFlagged: boolean; isEditor: boolean },
): ReviewAction[] {
  if (review.isOwn) return review.status === 'removed' ? ['delete'] : ['edit', 'delete'];
  const actions: ReviewAction[] = isFlagged ? ['hideAuthor'] : ['flag', 'hideAuthor'];
  return isEditor ? [...actions, 'remove'] : actions;
}

function ReviewMenu({ controller, review }: { controller: SheetController; review: Review }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const showFailure = useShowFailure();
  const isEditor = useAppSelector(selectIsEditor);
  const isFlagged = useAppSelector(state => selectIsReviewFlagged(state, review.id));
  const [deleteReview] = useDeleteReviewMutation();
  const [flagReview] = useFlagReviewMutation();
  const [removeReview] = useRemoveReviewMutation();
  const { id, restaurantId, authorId, authorName } = review;

  function confirmRequest(action: ConfirmedAction, sendRequest: () => Promise<unknown>): void {
    requestConfirmation({
      title: t(`reviews.confirm.${action}.title`),
      message: t(`reviews.confirm.${action}.message`),
      confirmLabel: t(`reviews.confirm.${action}.label`),
      onConfirm: () =>
        void sendRequest().then(
          () => showToast({ message: t(`reviews.confirm.${action}.done`) }),
          showFailure,
        ),
    });
  }

  const handlers: Record<ReviewAction, () => void> = {
    edit: () => navigation.navigate('WriteReview', { restaurantId }),
    delete: () => confirmRequest('delete', () => deleteReview({ id, restaurantId }).unwrap()),
    flag: () => confirmRequest('flag', () => flagReview({ id, restaurantId }).unwrap()),
    remove: () => confirmRequest('remove', () => removeReview(id).unwrap()),
    hideAuthor() {
      dispatch(authorHidden({ authorId, authorName }));
      showToast({
        message: t('reviews.menu.authorHidden', { name: authorName }),
        action: { label: t('common.undo'), onPress: () => dispatch(authorShown(authorId)) },
      });
    },
  };

  return (
    <OptionSheet
      controller={controller}
      title={review.isOwn ? t('reviews.menu.ownTitle') : t('reviews.menu.title', { name: authorName })}
      options={listActions(review, { isFlagged, isEditor }).map(action => ({
        value: action,
        label: t(`reviews.menu.${action}`, { name: authorName }),
        ...ACTION_APPEARANCES[action],
      }))}
      onSelect={action => handlers[action]()}
    />
  );
}
