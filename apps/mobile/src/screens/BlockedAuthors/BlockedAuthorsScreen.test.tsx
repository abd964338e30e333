import type { BlockedAuthor } from '@kerasma/shared';
import { screen } from '@testing-library/react-native';
import { openTab } from '../../../test/editorSteps';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/searchSteps';

const author = { authorId: 'author-1', authorName: 'Real Local', blockedAt: '2027-07-01T10:00:00.000Z' };

async function renderBlockedAuthors(blockedAuthors: BlockedAuthor[] = [author]) {
  const app = await renderApp({ isEditor: true, blockedAuthors });
  await openTab(app, 'More');
  await pressButton(app, 'Blocked authors');
  return app;
}

it('unblocks an author', async () => {
  const app = await renderBlockedAuthors();

  await pressButton(app, 'Unblock Real Local');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

it('blocks the author again on Undo', async () => {
  const app = await renderBlockedAuthors();
  await pressButton(app, 'Unblock Real Local');

  await pressButton(app, 'Undo');

  expect(app.server.state.blockedAuthors).toMatchObject([{ authorId: author.authorId }]);
});

it('lists an author who deleted their name', async () => {
  await renderBlockedAuthors([{ ...author, authorName: undefined }]);

  expect(screen.getByText('Unnamed author')).toBeOnTheScreen();
});

it('keeps the author and explains when unblocking fails', async () => {
  const app = await renderBlockedAuthors();
  app.server.setFault('DELETE /editor/blocked-authors/:authorId', { failure: 'internalError' });

  await pressButton(app, 'Unblock Real Local');

  expect(screen.getByText(/problem on our side/)).toBeOnTheScreen();
  expect(screen.getByText('Real Local')).toBeOnTheScreen();
});
