import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useAppSelector } from '../../store/hooks';

/** Renders nothing until the server has named a publisher. */
export function PublisherRows(): ReactElement | null {
  const { t } = useTranslation();
  const { openUrl } = useExternalLinks();
  const { publisherName, publisherEmail, publisherWebsite } =
    useAppSelector(state => state.catalog.summary?.guide) ?? {};
  if (!publisherName && !publisherEmail && !publisherWebsite) return null;

  return (
    <RowGroup title={t('more.about.publisher')}>
      {!!publisherName && <ListRow icon="book" label={publisherName} accessory={null} />}
      {!!publisherEmail && (
        <ListRow
          icon="email"
          label={t('more.about.email')}
          description={publisherEmail}
          onPress={() => openUrl(`mailto:${publisherEmail}`)}
        />
      )}
      {!!publisherWebsite && (
        <ListRow
          icon="globe"
          label={t('more.about.website')}
          description={publisherWebsite}
          onPress={() => openUrl(publisherWebsite)}
        />
      )}
    </RowGroup>
  );
}
