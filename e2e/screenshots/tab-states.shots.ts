import type { Route } from '@playwright/test';

import { expect, test } from '../harness';
import { createThread } from '../support/mentor-chat';

const TABS = [
  { name: 'recordings', endpoint: '/recordings' },
  { name: 'homework', endpoint: '/homework' },
  { name: 'mentor', endpoint: '/mentor-threads' },
];

for (const { name, endpoint } of TABS) {
  test(`${name} loading, failed and offline`, async ({ school, stack, openClient }) => {
    const { student } = await createThread(school);
    const pattern = `${stack.apiUrl}${endpoint}*`;
    const pendingRoutes: Route[] = [];
    const client = await openClient(student, {
      path: `/${name}`,
      beforeLoad: (context) => context.route(pattern, (route) => pendingRoutes.push(route)),
    });
    await client.capture(`${name}-loading`);

    await client.page.route(pattern, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await expect(client.page.getByText('Could not load this')).toBeVisible();
    await client.capture(`${name}-error`);

    await client.context.setOffline(true);
    await client.page.getByRole('button', { name: 'Try again' }).click();
    await expect(client.page.getByRole('heading', { name: 'You are offline' })).toBeVisible();
    await client.capture(`${name}-offline`);
  });
}

const ITEM_ID = '00000000-0000-4000-8000-000000000000';
const DETAIL_SCREENS = [
  { name: 'homework-detail', path: `/homework/${ITEM_ID}` },
  { name: 'player', path: `/recordings/${ITEM_ID}` },
  { name: 'edit-lesson', path: `/lessons/${ITEM_ID}` },
];

for (const { name, path } of DETAIL_SCREENS) {
  test(`${name} loading and failed`, async ({ school, stack, openClient }) => {
    const url = stack.apiUrl + path;
    const pendingRoutes: Route[] = [];
    const client = await openClient(await school.createUser({ role: 'teacher' }), {
      path,
      beforeLoad: (context) => context.route(url, (route) => pendingRoutes.push(route)),
    });
    await client.capture(`${name}-loading`);

    await client.page.route(url, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await expect(client.page.getByText('Could not load this')).toBeVisible();
    await client.capture(`${name}-error`);
  });
}

test('unknown route', async ({ school, openClient }) => {
  const client = await openClient(await school.createUser(), { path: '/unknown' });
  await client.capture('not-found');
});

test('render error', async ({ school, stack, openClient }) => {
  const path = `/homework/${ITEM_ID}`;
  const client = await openClient(await school.createUser(), {
    path,
    beforeLoad: (context) =>
      context.route(stack.apiUrl + path, async (route) =>
        route.fulfill({ response: await route.fetch(), status: 200, json: {} }),
      ),
  });
  await expect(client.page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await client.capture('crash');
});
