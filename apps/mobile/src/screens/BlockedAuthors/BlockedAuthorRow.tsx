import { getIslandTime, type BlockedAuthor } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockAuthorMutation, useUnblockAuthorMutation } from '../../api/moderation.api';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { useShowToast } from '../../components/feedback/Toast';
import { useShowFailure } from '../../hooks/useShowFailure';
import { useFormatters } from '../../i18n/useFormatters';

export function BlockedAuthorRow({ author }: { author: BlockedAuthor }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useShowToast();
  const showFailure = useShowFailure();
  const [blockAuthor] = useBlockAuthorMutation();
  const [unblockAuthor, { isLoading }] = useUnblockAuthorMutation();
  const name = author.authorName ?? t('editor.blockedAuthors.unnamed');

  async function sendUnblock(): Promise<void> {
    await unblockAuthor(author.authorId).unwrap();
    showToast({
      message: t('editor.blockedAuthors.unblocked', { name }),
      action: {
        label: t('common.undo'),
        onPress: () => void blockAuthor(author.authorId).unwrap().catch(showFailure),
      },
    });
  }

  return (
    <ListRow
      icon="user"
      label={name}
      description={t('editor.blockedAuthors.blockedOn', {
        date: formatDate(getIslandTime(new Date(author.blockedAt)).date),
      })}
      accessory={
        <Button
          label={t('editor.blockedAuthors.unblock')}
          aria-label={t('editor.blockedAuthors.unblockAuthor', { name })}
          variant="tinted"
          isCompact
          isBusy={isLoading}
          onPress={() => void sendUnblock().catch(showFailure)}
        />
      }
    />
  );
}
