// A browser has no font scale, so a window under 340 px selects the layouts for large text.
import { expect, test } from '../harness';
import { enlargeText } from '../support/large-text';
import { closeSheet, getButton, joinPeers, pressTool, sendPeerMessage } from '../support/room';
import { serveVideoFiles, shareVideo, VIDEO_ORIGIN } from '../support/shared-video';

const NARROW_PHONE = { viewports: [{ width: 339, height: 640 }] };

test('the teacher at 130% font size', async ({ school, openClient, connectSocket }) => {
  const { teacher, students, lesson } = await school.createClassroom({
    studentCount: 6,
    status: 'live',
    recordingEnabled: true,
  });
  const [peer] = await joinPeers(connectSocket, lesson, students);
  await peer.send('hand', { roomId: lesson.id, isRaised: true });
  await sendPeerMessage(peer, 'Is the longest side always opposite the right angle?');
  const host = await openClient(teacher, { beforeLoad: serveVideoFiles });
  const { page } = host;
  await enlargeText(page);
  await host.enterLobby(lesson, { camera: false });
  await host.capture('lobby', NARROW_PHONE);
  await page.getByTestId('lobby-join').click();
  await host.waitForRoom();
  await host.capture('grid', NARROW_PHONE);

  for (const name of ['tools', 'people']) {
    await page.getByTestId(`${name}-button`).click();
    await host.capture(name, NARROW_PHONE);
    await closeSheet(host);
  }
  await getButton(host, /^Chat/).click();
  await host.capture('chat', NARROW_PHONE);
  await getButton(host, 'Close').click();

  await pressTool(host, 'Poll');
  await host.capture('poll-form', NARROW_PHONE);
  await getButton(host, 'All clear?').click();
  await getButton(host, 'Start poll').click();
  await expect(getButton(host, 'Close poll')).toBeVisible();
  await host.capture('poll-results', NARROW_PHONE);
  await closeSheet(host);

  await shareVideo(page, `${VIDEO_ORIGIN}/Orbits.webm`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await host.capture('video', NARROW_PHONE);

  await pressTool(host, 'Groups');
  await expect(getButton(host, 'Start groups')).toBeEnabled();
  await host.capture('groups', NARROW_PHONE);
  await getButton(host, 'Start groups').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await host.capture('groups-running', NARROW_PHONE);
});
