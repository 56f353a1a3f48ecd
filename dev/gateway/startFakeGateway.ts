import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { LOOPBACK_HOST } from '../stack/settings';
import type { Submission } from './contract';
import { createContractRouter } from './createContractRouter';
import { countCalls, createControlsRouter } from './createControlsRouter';
import { createGatewayCommands } from './createGatewayCommands';
import type { GatewayCommands } from './createGatewayCommands';
import { createGatewayState } from './gatewayState';
import type { GatewayState, ReceivedClaim } from './gatewayState';

export interface FakeGatewayOptions {
  /** Where the gateway keeps its state between runs. Without it, the state is in memory. */
  statePath?: string;
}

export interface FakeGateway extends GatewayCommands {
  url: string;
  state: GatewayState;
  /** The nurse's distinct submissions, oldest first. */
  listSubmissions(nurseId: string): Submission[];
  /** The submission requests that it processed for the nurse, repeats included. */
  countCalls(nurseId: string): number;
  stop(): Promise<void>;
}

function loadState(statePath: string | undefined): GatewayState {
  return statePath !== undefined && existsSync(statePath)
    ? JSON.parse(readFileSync(statePath, 'utf8'))
    : createGatewayState();
}

function createStateWriter(
  state: GatewayState,
  statePath: string | undefined,
): () => void {
  let savedJson = '';
  return function saveState() {
    if (statePath === undefined) {
      return;
    }
    const json = JSON.stringify(state);
    if (json !== savedJson) {
      mkdirSync(path.dirname(statePath), { recursive: true });
      writeFileSync(`${statePath}.tmp`, json);
      renameSync(`${statePath}.tmp`, statePath);
      savedJson = json;
    }
  };
}

export async function startFakeGateway({
  statePath,
}: FakeGatewayOptions = {}): Promise<FakeGateway> {
  const state = loadState(statePath);
  const saveState = createStateWriter(state, statePath);
  const commands = createGatewayCommands(state);
  const server = express()
    .use((_request, response, next) => {
      response.on('close', saveState);
      next();
    })
    .use(express.json({ limit: '5mb' }))
    .use('/controls', createControlsRouter(state, commands))
    .use(createContractRouter(state))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  const listClaims = (nurseId: string): ReceivedClaim[] =>
    Object.values(state.claims).filter(
      claim => claim.submission.nurseId === nurseId,
    );

  return {
    ...commands,
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    state,
    listSubmissions: nurseId =>
      listClaims(nurseId).map(claim => claim.submission),
    countCalls: nurseId => countCalls(listClaims(nurseId)),
    async stop() {
      saveState();
      server.close();
      server.closeAllConnections();
    },
  };
}
