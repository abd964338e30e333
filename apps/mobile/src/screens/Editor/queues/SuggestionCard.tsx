import { formatPhone, parsePhone, type Suggestion } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcceptSuggestionMutation, useRejectSuggestionMutation } from '../../../api/moderation.api';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { useShowToast } from '../../../components/feedback/Toast';
import { useRequestConfirmation } from '../../../components/sheets/Confirmation';
import { useShowFailure } from '../../../hooks/useShowFailure';
import { joinTextParts } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/routes';
import { QueueCard } from './QueueCard';

function formatContact(contact: string): string {
  return parsePhone(contact).ok ? formatPhone(contact) : contact;
}

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const showFailure = useShowFailure();
  const [acceptSuggestion, acceptance] = useAcceptSuggestionMutation();
  const [rejectSuggestion, rejection] = useRejectSuggestionMutation();
  const { id, name, town, cuisine, note, contact, mistakeType } = suggestion;
  const isMistakeReport = !!suggestion.restaurantId;
  const mistakeLabel = mistakeType && t(`suggestions.mistake.${mistakeType}.title`);

  async function acceptAndOpenForm(): Promise<void> {
    const { data, error } = await acceptSuggestion(id);
    if (!data) return showFailure(error);
    navigation.navigate('RestaurantForm', {
      restaurantId: data.restaurantId,
      note: joinTextParts([mistakeLabel, note]) || undefined,
    });
  }

  async function sendRejection(): Promise<void> {
    const { error } = await rejectSuggestion(id);
    if (error) showFailure(error);
    else showToast({ message: t('editor.suggestions.rejected', { name }) });
  }

  function confirmRejection(): void {
    requestConfirmation({
      title: t('editor.suggestions.rejectTitle', { name }),
      message: t('editor.suggestions.rejectMessage'),
      confirmLabel: t('editor.suggestions.confirmReject'),
      onConfirm: () => void sendRejection(),
    });
  }

  return (
    <QueueCard
      badge={
        isMistakeReport
          ? { label: joinTextParts([t('editor.suggestions.mistake'), mistakeLabel]), tone: 'warning' }
          : undefined
      }
      title={name}
      subtitle={
        <>
          <AppText variant="caption" color="textMuted">
            {joinTextParts([cuisine, town])}
          </AppText>
          {!!contact && (
            <AppText selectable variant="caption" color="textMuted">
              {formatContact(contact)}
            </AppText>
          )}
        </>
      }
      createdAt={suggestion.createdAt}
    >
      {!!note && <AppText selectable>{note}</AppText>}
      <ButtonRow>
        <Button
          label={t('editor.suggestions.reject')}
          variant="neutral"
          isCompact
          isBusy={rejection.isLoading}
          disabled={acceptance.isLoading}
          onPress={confirmRejection}
        />
        <Button
          label={t('editor.suggestions.accept')}
          icon={isMistakeReport ? 'edit' : 'check'}
          isCompact
          isBusy={acceptance.isLoading}
          disabled={rejection.isLoading}
          onPress={() => void acceptAndOpenForm()}
        />
      </ButtonRow>
    </QueueCard>
  );
}
