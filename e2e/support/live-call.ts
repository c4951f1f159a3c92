import type { Classroom, Client, OpenClient, School } from '../harness';

export interface LiveCall extends Classroom {
  host: Client;
  /** The client of `students[0]`. Its network can be cut. */
  student: Client;
}

/** Waits until the teacher and the first student hear each other. */
export async function expectTwoWayAudio(call: LiveCall): Promise<void> {
  await Promise.all([
    call.host.expectAudioFrom([call.students[0]]),
    call.student.expectAudioFrom([call.teacher]),
  ]);
}

/** Starts a lesson in which the teacher and the first student hear each other. */
export async function startLiveCall(
  school: School,
  openClient: OpenClient,
  { studentCount = 1, hasHostCamera = false } = {},
): Promise<LiveCall> {
  const classroom = await school.createClassroom({ studentCount, status: 'live' });
  const [host, student] = await Promise.all([
    openClient(classroom.teacher),
    openClient(classroom.students[0], { hasNetworkProxy: true }),
  ]);
  await Promise.all([
    host.joinLesson(classroom.lesson, { microphone: true, camera: hasHostCamera }),
    student.joinLesson(classroom.lesson, { microphone: true }),
  ]);
  const call = { ...classroom, host, student };
  await expectTwoWayAudio(call);
  return call;
}
