import { ApiError } from '@/lib/api';
import { startGuestSession } from '@/lib/session';
import { buildUser, fakeServer, signInAs } from '@/testing';

import { getDraftStore, hasUnsavedDrafts, saveDrafts } from './drafts';

it('keeps an unsaved draft while a guest’s session is active', async () => {
  const user = buildUser();
  signInAs(user);
  fakeServer.onRequest('PUT /homework/homework-1/draft', () => {
    throw new ApiError('forbidden');
  });
  await getDraftStore(user.id).restored;
  getDraftStore(user.id).setState({
    drafts: { 'homework-1': { answer: { text: '90°', files: [] }, isSaved: false } },
  });
  startGuestSession({ accessToken: 'a', guestId: 'g', displayName: 'Iryna', consultationId: 'c' });

  await saveDrafts(user.id);

  expect(hasUnsavedDrafts(user.id)).toBe(true);
});
