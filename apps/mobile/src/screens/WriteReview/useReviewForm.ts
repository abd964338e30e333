import { parseReviewInput, type Review, type ReviewInput } from '@kerasma/shared';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSaveReviewMutation } from '../../api/reviews.api';
import { useShowToast } from '../../components/feedback/Toast';
import { createResolver } from '../../components/forms/createResolver';
import { describeReviewStatus } from '../../components/reviews/describeReviewStatus';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useOnFormChange } from '../../hooks/useOnFormChange';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { reviewDraftSaved, selectReviewDraft } from '../../store/reviews.slice';
import type { RootState } from '../../store/store';
import { selectViewedReviews } from '../../store/viewedReviews.slice';

interface ReviewForm {
  form: UseFormReturn<ReviewInput>;
  /** The review that saving replaces. */
  editedReview: Review | undefined;
  submit: () => void;
  isSaving: boolean;
  error: unknown;
}

const resolver = createResolver(parseReviewInput);

function selectEditedReview(state: RootState, restaurantId: string): Review | undefined {
  const { ownReview } = selectViewedReviews(state, restaurantId);
  return ownReview?.status === 'removed' ? undefined : ownReview;
}

function getInitialValues(state: RootState, restaurantId: string): ReviewInput {
  const blankReview = { authorName: state.reviews.authorName, rating: 0, text: '' };
  const { authorName, rating, text } =
    selectReviewDraft(state, restaurantId) ?? selectEditedReview(state, restaurantId) ?? blankReview;
  return { authorName, rating, text };
}

/** Keeps each edit as a draft, and leaves the screen once the review is saved. */
export function useReviewForm(
  restaurantId: string,
  onInvalid: (errors: FieldErrors<ReviewInput>) => void,
): ReviewForm {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const editedReview = useAppSelector(state => selectEditedReview(state, restaurantId));
  const [saveReview, { isLoading: isSaving, error }] = useSaveReviewMutation();
  const form = useForm({ resolver, defaultValues: getInitialValues(store.getState(), restaurantId) });

  useOnFormChange(form.subscribe, draft => dispatch(reviewDraftSaved({ restaurantId, draft })));

  async function sendReview(input: ReviewInput): Promise<void> {
    Keyboard.dismiss();
    const { data: review } = await saveReview({ restaurantId, id: editedReview?.id, input });
    haptics.trigger(review ? 'success' : 'error');
    if (!review) return;

    const confirmation = editedReview ? t('reviews.form.saved') : t('reviews.form.posted');
    showToast({ message: describeReviewStatus(review, t)?.message ?? confirmation });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    form,
    editedReview,
    submit: () => void form.handleSubmit(sendReview, onInvalid)(),
    isSaving,
    error,
  };
}
