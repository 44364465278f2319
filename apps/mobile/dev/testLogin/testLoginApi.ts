import type { AppleCredential, Services } from '../../src/services';

export type Network = Pick<Services, 'apiUrl' | 'fetch'>;

export interface TestLogin {
  subject: string;
  label: string;
  description: string;
}

async function requestJson<Body>(
  network: Network,
  path: string,
  init?: RequestInit,
): Promise<Body> {
  const response = await network.fetch(new Request(network.apiUrl + path, init));
  if (!response.ok) throw new Error(`${path} has status ${response.status}, expected 200`);
  return response.json();
}

export async function listTestLogins(network: Network): Promise<TestLogin[]> {
  const { logins } = await requestJson<{ logins: TestLogin[] }>(network, '/dev/logins');
  return logins;
}

/** The dev server's issuer signs the credential, so the production sign-in code verifies it. */
export function createTestCredential(
  network: Network,
  subject: string,
  nonce: string,
): Promise<AppleCredential> {
  return requestJson(network, '/dev/apple-credentials', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ subject, nonce }),
  });
}
