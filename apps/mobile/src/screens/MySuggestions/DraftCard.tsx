import type { SuggestionInput } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSendSuggestionMutation } from '../../api/suggestions.api';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { IconButton } from '../../components/controls/IconButton';
import { useShowToast } from '../../components/feedback/Toast';
import { describeSentSuggestion } from '../../components/suggestions/describeSentSuggestion';
import { useShowFailure } from '../../hooks/useShowFailure';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { parseSuggestionDraft, type SuggestionDraft } from '../../store/parseSuggestionDraft';
import { suggestionDraftDiscarded, suggestionDraftSaved } from '../../store/suggestionDrafts.slice';
import { SPACING } from '../../theme';
import { SuggestionCard } from './SuggestionCard';

export function DraftCard({ draft }: { draft: SuggestionDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showFailure = useShowFailure();
  const [sendSuggestion, { isLoading: isSending }] = useSendSuggestionMutation();
  const parsed = parseSuggestionDraft(draft);
  const { id, restaurantId } = draft;

  function editDraft(): void {
    if (restaurantId) navigation.navigate('ReportMistake', { restaurantId });
    else navigation.navigate('SuggestPlace', { draftId: id });
  }

  function sendDraft(input: SuggestionInput): void {
    sendSuggestion(input)
      .unwrap()
      .then(suggestion => showToast({ message: describeSentSuggestion(suggestion, t) }), showFailure);
  }

  function discardDraft(): void {
    dispatch(suggestionDraftDiscarded(id));
    showToast({
      message: t('suggestions.list.discarded'),
      action: { label: t('common.undo'), onPress: () => dispatch(suggestionDraftSaved(draft)) },
    });
  }

  const discardButton = (
    <IconButton
      icon="trash"
      iconSize={16}
      color="textMuted"
      label={t('suggestions.list.discardDraft', {
        name: draft.name.trim() || t('suggestions.list.untitled'),
      })}
      onPress={discardDraft}
      style={styles.discard}
    />
  );

  return (
    <SuggestionCard
      suggestion={draft}
      status="draft"
      sentLabel={t('suggestions.list.notSent')}
      accessory={discardButton}
    >
      <ButtonRow>
        <Button label={t('common.edit')} variant="neutral" isCompact onPress={editDraft} />
        {parsed.ok && (
          <Button
            label={t('suggestions.list.sendAgain')}
            variant="tinted"
            isCompact
            isBusy={isSending}
            onPress={() => sendDraft(parsed.value)}
          />
        )}
      </ButtonRow>
    </SuggestionCard>
  );
}

const styles = StyleSheet.create({
  discard: { marginVertical: -SPACING.xs, marginRight: -SPACING.md },
});
