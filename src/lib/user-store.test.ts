import { defineUserStore } from './user-store';

/** Each call has its own memory, as each launch of the app does. */
async function launchAs(userId: string) {
  const store = defineUserStore('notes', { text: '' })(userId);
  await store.restored;
  return store;
}

it('restores the state after a restart', async () => {
  (await launchAs('sofia')).setState({ text: 'Hello' });

  expect((await launchAs('sofia')).getState()).toEqual({ text: 'Hello' });
});

it('hides the state from another user', async () => {
  (await launchAs('sofia')).setState({ text: 'Hello' });

  expect((await launchAs('maksym')).getState()).toEqual({ text: '' });
});

it('erases the stored state on clear', async () => {
  const store = await launchAs('sofia');
  store.setState({ text: 'Hello' });

  store.clear();

  expect((await launchAs('sofia')).getState()).toEqual({ text: '' });
});
