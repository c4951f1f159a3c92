import { expect, test } from '../harness';
import { denyPermissions } from '../support/lobby';

test('the device check', async ({ school, openClient }) => {
  const { students, lesson } = await school.createClassroom({ studentCount: 1, status: 'live' });
  const client = await openClient(students[0]);
  const { page } = client;

  await client.enterLobby(lesson, { camera: true, microphone: true });
  await page.getByRole('radio', { name: 'Blur' }).click();
  await client.capture('device-check');

  await page.getByRole('radio', { name: 'Books' }).click();
  await client.capture('device-check-picture');

  await page.getByRole('button', { name: 'Camera and sound' }).click();
  await expect(page.getByText('Sound output')).toBeInViewport();
  await client.capture('settings');
});

test('the waiting screen', async ({ school, openClient }) => {
  const { teacher, students, lesson } = await school.createClassroom({ studentCount: 1 });
  const [host, student] = await Promise.all([openClient(teacher), openClient(students[0])]);

  await student.enterLobby(lesson, { camera: true });
  await student.capture('waiting');

  await host.enterLobby(lesson);
  await expect(host.page.getByText('1 student is waiting')).toBeVisible();
  await host.capture('teacher');

  await host.context.setOffline(true);
  await expect(host.page.getByText(/You are offline/).last()).toBeVisible();
  await host.capture('offline');

  await school.request(teacher, 'POST', `/lessons/${lesson.id}/cancel`);
  await expect(student.page.getByText('The lesson was cancelled')).toBeVisible();
  await student.capture('cancelled');
});

for (const [name, devices, status] of [
  ['camera-denied', ['camera'], 'live'],
  ['microphone-denied', ['microphone'], 'live'],
  ['both-denied', ['camera', 'microphone'], 'live'],
  ['waiting-denied', ['camera'], 'scheduled'],
] as const) {
  test(name, async ({ school, openClient }) => {
    const { students, lesson } = await school.createClassroom({ studentCount: 1, status });
    const path = `/call/${lesson.id}`;
    const client = await openClient(students[0], { path, beforeLoad: denyPermissions(...devices) });

    await expect(client.page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await client.capture(name);
  });
}

test('loading and not enrolled', async ({ school, openClient }) => {
  const { lesson } = await school.createClassroom({ studentCount: 1 });
  const client = await openClient(await school.createUser());
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await client.page.route(`**/lessons/${lesson.id}`, (route) =>
    release.then(() => route.continue()),
  );

  await client.navigate(`/call/${lesson.id}`);
  await client.capture('loading');

  releaseRequests();
  await expect(client.page.getByText('You are not enrolled')).toBeVisible();
  await client.capture('not-enrolled');
});

test('failed, ended and not held', async ({ school, openClient }) => {
  const { students, lesson, ...classroom } = await school.createClassroom({
    studentCount: 1,
    startsInMinutes: -90,
  });
  const client = await openClient(students[0]);
  const { page } = client;
  const pattern = `**/lessons/${lesson.id}`;

  await page.route(pattern, (route) => route.abort());
  await client.navigate(`/call/${lesson.id}`);
  await expect(page.getByText('Could not load this')).toBeVisible();
  await client.capture('error');

  await page.unroute(pattern);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Back to schedule' })).toBeVisible();
  await client.capture('not-held');

  const ended = await school.createLesson({ ...classroom, status: 'ended', startsInMinutes: -90 });
  await client.navigate(`/call/${ended.id}`);
  await expect(page.getByText('The lesson has ended')).toBeVisible();
  await client.capture('ended');
});
