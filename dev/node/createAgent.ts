import axios from 'axios';
import type { AxiosInstance } from 'axios';
import type { AgentCredentials, AgentGrant } from '../../src/api/schema';
import { createId } from '../../src/domain/identifiers/recordIds';
import { runServerCommand } from '../stack/goServer';
import type { Backend } from '../stack/startBackend';

export interface AgentAccount extends AgentCredentials {
  name: string;
}

/** Creates an agent with the server's command, and returns a client of the agent API. */
export async function createAgent(
  backend: Backend,
  {
    email = `${createId()}@chevet.example`,
    password = 'assistance-chevet',
    name = 'Inès',
  }: Partial<AgentAccount> = {},
): Promise<AxiosInstance> {
  await runServerCommand(
    backend.environment,
    ['create-agent', email, name],
    password,
  );
  const api = axios.create({ baseURL: backend.url, adapter: 'fetch' });
  const { data: grant } = await api.post<AgentGrant>('/agent/login', {
    email,
    password,
  });
  api.defaults.headers.common.Authorization = `Bearer ${grant.token}`;
  return api;
}
