import { randomUUID } from 'node:crypto';
import { Pool, type QueryResultRow } from 'pg';

import type { Stack } from '../../dev/stack/temporary-stack';
import { getDisplayName } from './names';
import type { Schema } from './schema';

export const TEST_PASSWORD = 'correct-horse-7';
/** TEST_PASSWORD at bcrypt's lowest cost, which keeps a sign-in fast. */
export const TEST_PASSWORD_HASH = '$2b$04$B1b62z0GBYpM/GCDrinvxe9f8frT/BbVmBSYvusXd86A21N.4twMu';
const MINUTE_MS = 60_000;

export interface TestUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  role: Schema<'Role'>;
  locale: Schema<'Locale'>;
}

export interface TestLesson {
  id: string;
  title: string;
  startsAt: Date;
  endsAt: Date;
}

export interface Classroom {
  teacher: TestUser;
  students: TestUser[];
  classId: string;
  lesson: TestLesson;
}

type UserOptions = Partial<Omit<TestUser, 'id' | 'password'>> & { mentorId?: string };

interface LessonOptions {
  title?: string;
  status?: Schema<'LessonStatus'>;
  startsInMinutes?: number;
  durationMinutes?: number;
  recordingEnabled?: boolean;
}

/** Creates test data in the stack's database, and calls the API as one of its users. */
export class School {
  private readonly pool: Pool;
  private readonly accessTokens = new Map<string, string>();
  private readonly userCounts = { student: 0, teacher: 0, mentor: 0 };
  private classCount = 0;

  constructor(private readonly stack: Stack) {
    this.pool = new Pool({
      connectionString: stack.databaseUrl,
      max: 2,
      options: '-c synchronous_commit=off',
    });
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  async query<Row extends QueryResultRow>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.pool.query<Row>(sql, values)).rows;
  }

  async createUser(options: UserOptions = {}): Promise<TestUser> {
    const { role = 'student', locale = 'en', mentorId } = options;
    const index = this.userCounts[role]++;
    const { displayName = getDisplayName(role, index), email = `${role}${index + 1}@klasno.test` } =
      options;
    const id = randomUUID();
    await this.query(
      `INSERT INTO users (id, email, display_name, role, locale, mentor_id, password_hash)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [id, email, displayName, role, locale, mentorId, TEST_PASSWORD_HASH],
    );
    return { id, email, password: TEST_PASSWORD, displayName, role, locale };
  }

  async createClass(options: {
    name?: string;
    students: TestUser[];
  }): Promise<{ id: string; name: string }> {
    const { name = this.getNextClassName(), students } = options;
    const id = randomUUID();
    await this.query('INSERT INTO classes (id, name) VALUES ($1, $2)', [id, name]);
    await this.query(
      'INSERT INTO class_members (class_id, user_id) SELECT $1, unnest($2::uuid[])',
      [id, students.map((student) => student.id)],
    );
    return { id, name };
  }

  /** Creates a lesson and enrolls the class in it. */
  async createLesson(
    options: LessonOptions & { teacher: TestUser; classId: string },
  ): Promise<TestLesson> {
    const { teacher, classId, title = 'Algebra: linear equations', status = 'scheduled' } = options;
    const { startsInMinutes = 5, durationMinutes = 45, recordingEnabled = false } = options;
    const id = randomUUID();
    const startsAt = new Date(Date.now() + startsInMinutes * MINUTE_MS);
    const endsAt = new Date(startsAt.getTime() + durationMinutes * MINUTE_MS);
    await this.query(
      `INSERT INTO lessons (id, title, teacher_id, class_id, starts_at, ends_at, status,
                            recording_enabled, opened_at, ended_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8,
               CASE WHEN $7 IN ('live', 'ended') THEN least($5, now()) END,
               CASE WHEN $7 = 'ended' THEN least($6, now()) END)`,
      [id, title, teacher.id, classId, startsAt, endsAt, status, recordingEnabled],
    );
    await this.query(
      `INSERT INTO enrollments (lesson_id, user_id)
       SELECT $1, user_id FROM class_members WHERE class_id = $2`,
      [id, classId],
    );
    return { id, title, startsAt, endsAt };
  }

  /** Creates a teacher, a class of students and one lesson for them. */
  async createClassroom(
    options: LessonOptions & { studentCount?: number } = {},
  ): Promise<Classroom> {
    const teacher = await this.createUser({ role: 'teacher' });
    const students = await Promise.all(
      Array.from({ length: options.studentCount ?? 2 }, () => this.createUser()),
    );
    const { id: classId } = await this.createClass({ students });
    const lesson = await this.createLesson({ ...options, teacher, classId });
    return { teacher, students, classId, lesson };
  }

  /** Starts a new session, as a new device does. */
  signIn({ email, password }: TestUser): Promise<Schema<'Session'>> {
    return this.request(null, 'POST', '/auth/sign-in', { email, password });
  }

  /** Sends a request as `user`, or without a token if it is null. `body` is JSON or FormData. */
  async fetch(
    user: TestUser | null,
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Response> {
    const headers = new Headers();
    if (user) headers.set('authorization', `Bearer ${await this.getAccessToken(user)}`);
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set('content-type', 'application/json');
    return fetch(this.stack.apiUrl + path, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  /** Like fetch, but returns the parsed body, and rejects unless the status is 2xx. */
  async request<Body = unknown>(
    user: TestUser | null,
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const response = await this.fetch(user, method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Body;
  }

  private async getAccessToken(user: TestUser): Promise<string> {
    const accessToken = this.accessTokens.get(user.id) ?? (await this.signIn(user)).accessToken;
    this.accessTokens.set(user.id, accessToken);
    return accessToken;
  }

  /** Returns 7-A, 7-B, 7-C, 8-A and so on. */
  private getNextClassName(): string {
    const index = this.classCount++;
    return `${7 + Math.floor(index / 3)}-${'ABC'[index % 3]}`;
  }
}
