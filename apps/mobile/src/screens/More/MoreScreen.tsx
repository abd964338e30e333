import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOwnSuggestionsQuery } from '../../api/suggestions.api';
import { ListRow } from '../../components/controls/ListRow';
import { PageTitle } from '../../components/layout/PageTitle';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHiddenAuthors } from '../../store/reviews.slice';
import { selectOwnSuggestions, selectSuggestionDraftCount } from '../../store/suggestionDrafts.slice';
import { EditorAccountRows } from '../EditorSignIn/EditorAccountRows';
import { OfflineGuideRow } from '../OfflineGuide/OfflineGuideRow';
import { ReviewDraftRows } from './ReviewDraftRows';
import { AppearanceRow, LanguageRow, ShakeRow } from './SettingRows';

function formatCount(count: number): string | undefined {
  return count > 0 ? String(count) : undefined;
}

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const suggestionCount = useAppSelector(selectOwnSuggestions).length;
  const draftCount = useAppSelector(selectSuggestionDraftCount);
  const hiddenAuthorCount = useAppSelector(selectHiddenAuthors).length;
  // The response reaches the counts through the drafts slice.
  useListOwnSuggestionsQuery();

  return (
    <Screen>
      <PageTitle title={t('more.title')} />
      <ScreenScrollView>
        <ReviewDraftRows />
        <RowGroup title={t('more.groups.help')}>
          <ListRow
            icon="add"
            label={t('suggestions.form.title')}
            onPress={() => navigation.navigate('SuggestPlace')}
          />
          <ListRow
            icon="listCheck"
            label={t('suggestions.list.title')}
            value={
              draftCount > 0
                ? t('suggestions.list.draftCount', { count: draftCount })
                : formatCount(suggestionCount)
            }
            onPress={() => navigation.navigate('MySuggestions')}
          />
        </RowGroup>
        <RowGroup title={t('more.groups.settings')}>
          <OfflineGuideRow />
          <LanguageRow />
          <AppearanceRow />
          <ShakeRow />
          <ListRow
            icon="userHidden"
            label={t('more.hiddenAuthors.title')}
            value={formatCount(hiddenAuthorCount)}
            onPress={() => navigation.navigate('HiddenAuthors')}
          />
        </RowGroup>
        <RowGroup title={t('more.groups.about')}>
          <ListRow icon="book" label={t('more.about.title')} onPress={() => navigation.navigate('About')} />
          <ListRow
            icon="shield"
            label={t('more.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <EditorAccountRows />
      </ScreenScrollView>
    </Screen>
  );
}
