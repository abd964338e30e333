import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListBlockedAuthorsQuery } from '../../api/moderation.api';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { BlockedAuthorRow } from './BlockedAuthorRow';

export function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('editor.blockedAuthors.title')} />
      <BlockedAuthorList />
    </Screen>
  );
}

function BlockedAuthorList(): ReactElement {
  const { t } = useTranslation();
  const {
    data: authors,
    error,
    isFetching,
    refetch,
  } = useListBlockedAuthorsQuery(undefined, { refetchOnMountOrArgChange: true });

  if (!authors && error) return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  if (!authors) return <ListSkeleton rowCount={3} thumbnailSize={40} />;
  if (authors.length === 0) {
    return (
      <EmptyState
        icon="block"
        title={t('editor.blockedAuthors.empty.title')}
        message={t('editor.blockedAuthors.empty.message')}
      />
    );
  }
  return (
    <ScreenScrollView>
      <AppText color="textMuted">{t('editor.blockedAuthors.explanation')}</AppText>
      <RowGroup>
        {authors.map(author => (
          <BlockedAuthorRow key={author.authorId} author={author} />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
