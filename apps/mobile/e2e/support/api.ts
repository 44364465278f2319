import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from '../../src/api/schema.gen';
import { apiUrl } from './servers';

type Schemas = components['schemas'];

export interface TestAccount {
  subject: string;
  /** A typed client with the account's token. It throws for an error status. */
  http: Client<paths>;
}

interface ContestInput {
  kind: 'monthly' | 'yearly';
  stage: Schemas['Stage'];
  startsAt: Date;
  endsAt: Date;
}

async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;
  throw new Error(`${response.url} has status ${response.status}: ${await response.text()}`);
}

async function postDevRoute(path: string, body: object): Promise<Response> {
  const response = await fetch(new URL(path, apiUrl), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  await assertSuccess(response);
  return response;
}

/** The account of `subject`, which is created if it is new. */
export async function createAccount(
  role: Schemas['Role'],
  subject = `e2e-${randomUUID()}`,
): Promise<TestAccount> {
  const { accessToken } = await (await postDevRoute('/dev/tokens', { subject, role })).json();
  const headers = { Authorization: `Bearer ${accessToken}` };
  const http = createClient<paths>({ baseUrl: apiUrl.origin, headers });
  http.use({ onResponse: ({ response }) => assertSuccess(response) });
  return { subject, http };
}

/** By default Asha, in class 5. */
export async function createChild(
  { http }: TestAccount,
  overrides: Partial<Schemas['ChildInput']> = {},
): Promise<Schemas['Child']> {
  await http.PATCH('/me', { body: { consentVersion: 1 } });
  const { data } = await http.POST('/children', {
    body: {
      id: randomUUID(),
      displayName: 'Asha',
      classNumber: 5,
      avatar: 'avatar-01',
      updatedAt: new Date().toISOString(),
      ...overrides,
    },
  });
  return data!;
}

export async function createContest(input: ContestInput): Promise<Schemas['Contest']> {
  return (await postDevRoute('/dev/contests', input)).json();
}

export async function setNextClassCode(code: string): Promise<void> {
  await postDevRoute('/dev/class-codes', { code });
}
