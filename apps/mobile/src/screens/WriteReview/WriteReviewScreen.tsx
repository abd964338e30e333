import type { ReviewInput } from '@kerasma/shared';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Photo } from '../../components/Photo';
import { useRequestConfirmation } from '../../components/sheets/Confirmation';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { selectRestaurant } from '../../store/catalog/catalog.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reviewDraftDiscarded, selectReviewDraft } from '../../store/reviews.slice';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { RatingField } from './RatingField';
import { ReviewTextFields } from './ReviewTextFields';
import { SaveFailureBanner } from './SaveFailureBanner';
import { useReviewForm } from './useReviewForm';

export function WriteReviewScreen({ route, navigation }: ScreenProps<'WriteReview'>): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const { restaurantId } = route.params;
  const restaurant = useAppSelector(state => selectRestaurant(state, restaurantId));
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const { form, editedReview, submit, isSaving, error } = useReviewForm(restaurantId, scrollToError);

  // On a small phone, the message under the stars or under the text can be out of view.
  // The focus that follows would cancel an animated scroll.
  function scrollToError(errors: FieldErrors<ReviewInput>): void {
    if (errors.rating || errors.authorName) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen>
      <ScreenHeader title={editedReview ? t('reviews.form.editTitle') : t('reviews.write')}>
        <DiscardDraftButton restaurantId={restaurantId} />
      </ScreenHeader>
      <FormProvider {...form}>
        <ScreenScrollView ref={scrollRef}>
          <View style={styles.rating}>
            {restaurant && (
              <>
                <Photo url={restaurant.photoUrls[0]} size="thumbnail" style={styles.photo} />
                <AppText role="heading" variant="section" style={styles.question}>
                  {t('reviews.form.question', { name: formatName(restaurant) })}
                </AppText>
              </>
            )}
            <RatingField />
          </View>
          <ReviewTextFields />
          <Touchable role="link" onPress={() => navigation.navigate('ReviewGuidelines')} style={styles.terms}>
            <AppText variant="caption" color="textMuted">
              <Trans
                t={t}
                i18nKey="reviews.form.terms"
                components={{ guidelines: <AppText variant="captionStrong" color="accent" /> }}
              />
            </AppText>
          </Touchable>
        </ScreenScrollView>
      </FormProvider>
      <BottomBar>
        <SaveFailureBanner restaurantId={restaurantId} error={error} />
        <Button
          label={editedReview ? t('reviews.form.save') : t('reviews.form.post')}
          isBusy={isSaving}
          onPress={submit}
        />
      </BottomBar>
    </Screen>
  );
}

/** Renders nothing without a draft. */
function DiscardDraftButton({ restaurantId }: { restaurantId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useRequestConfirmation();
  const hasDraft = useAppSelector(state => !!selectReviewDraft(state, restaurantId));
  if (!hasDraft) return null;

  function confirmDiscard(): void {
    requestConfirmation({
      title: t('reviews.form.discardTitle'),
      message: t('reviews.form.discardMessage'),
      confirmLabel: t('common.discard'),
      onConfirm() {
        dispatch(reviewDraftDiscarded(restaurantId));
        navigation.goBack();
      },
    });
  }

  return (
    <IconButton icon="trash" iconSize={16} label={t('reviews.form.discardDraft')} onPress={confirmDiscard} />
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'center' },
  photo: { width: 96, height: 96, borderRadius: RADII.tile },
  question: { marginTop: SPACING.md, textAlign: 'center' },
  terms: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -SPACING.md },
});
