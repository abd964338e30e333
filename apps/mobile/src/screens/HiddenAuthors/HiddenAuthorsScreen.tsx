import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useShowToast } from '../../components/feedback/Toast';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Avatar } from '../../components/reviews/Avatar';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { authorHidden, authorShown, selectHiddenAuthors, type HiddenAuthor } from '../../store/reviews.slice';
import { SPACING } from '../../theme';

export function HiddenAuthorsScreen(): ReactElement {
  const { t } = useTranslation();
  const authors = useAppSelector(selectHiddenAuthors);

  return (
    <Screen>
      <ScreenHeader title={t('more.hiddenAuthors.title')} />
      {authors.length === 0 ? (
        <EmptyState
          icon="userHidden"
          title={t('more.hiddenAuthors.emptyTitle')}
          message={t('more.hiddenAuthors.emptyMessage')}
        />
      ) : (
        <ScreenScrollView>
          <RowGroup>
            {authors.map(author => (
              <HiddenAuthorRow key={author.authorId} author={author} />
            ))}
          </RowGroup>
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {t('more.hiddenAuthors.intro')}
          </AppText>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function HiddenAuthorRow({ author }: { author: HiddenAuthor }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const name = author.authorName;

  function showAuthor(): void {
    dispatch(authorShown(author.authorId));
    showToast({
      message: t('more.hiddenAuthors.shown', { name }),
      action: { label: t('common.undo'), onPress: () => dispatch(authorHidden(author)) },
    });
  }

  return (
    <View style={styles.row}>
      <Avatar name={name} />
      <AppText variant="bodyLarge" style={styles.name}>
        {name}
      </AppText>
      <TextButton
        label={t('more.hiddenAuthors.show')}
        aria-label={t('more.hiddenAuthors.showAuthor', { name })}
        onPress={showAuthor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  name: { flex: 1 },
  note: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
