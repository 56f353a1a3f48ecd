import axios from 'axios';
import type { AxiosInstance } from 'axios';
import type { Credentials, Profile, SessionGrant } from '../../src/api/schema';
import { createId } from '../../src/domain/identifiers/recordIds';
import { buildProfile } from '../factories/profiles';

export interface TestNurse extends Credentials {
  id: string;
  serverUrl: string;
  /** Calls the API with a session of its own. */
  api: AxiosInstance;
}

interface SignUpOptions extends Partial<Credentials> {
  profile?: Partial<Profile>;
}

/** Creates an account and its practice profile through the public API. */
export async function signUpNurse(
  serverUrl: string,
  {
    email = `${createId()}@chevet.example`,
    password = 'tournee-du-matin',
    profile,
  }: SignUpOptions = {},
): Promise<TestNurse> {
  const api = axios.create({ baseURL: serverUrl, adapter: 'fetch' });
  const { data: grant } = await api.post<SessionGrant>('/auth/signup', {
    email,
    password,
  });
  api.defaults.headers.common.Authorization = `Bearer ${grant.token}`;
  await api.put('/me', buildProfile(grant.account.id, profile));
  return { id: grant.account.id, email, password, serverUrl, api };
}
