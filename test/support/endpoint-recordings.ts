import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

import {createStubChainClient} from './stub-chain-client';

const DIRECTORY = join(__dirname, '../fixtures/node-recordings/endpoints');

/** A recorded exchange, and the production client over a node that always gives its reply. */
export function loadRecording(name: string) {
  const {request, response} = JSON.parse(
    readFileSync(join(DIRECTORY, `${name}.json`), 'utf8'),
  );
  const text: string =
    typeof response.body === 'string'
      ? response.body
      : JSON.stringify(response.body);
  const isError = response.status !== 200 || text.includes('"Error"');
  const query = new URLSearchParams(request.path.split('?')[1]);
  const stub = createStubChainClient(
    () => new Response(text, {status: response.status}),
  );
  return {
    ...stub,
    name,
    text,
    path: request.path,
    node: request.node,
    parameters:
      typeof request.body === 'string' && !isError
        ? JSON.parse(request.body)
        : (request.body ?? Object.fromEntries(query)),
    reply: response.body,
    isError,
  };
}
export type Recording = ReturnType<typeof loadRecording>;

export const RECORDING_NAMES = readdirSync(DIRECTORY).map(fileName =>
  fileName.replace('.json', ''),
);

export function loadSuccessfulRecordings(endpoint: string): Recording[] {
  return RECORDING_NAMES.filter(name => name.startsWith(`${endpoint}-`))
    .map(loadRecording)
    .filter(recording => !recording.isError);
}
