import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_MESSAGE_BYTES = 4096;

export const ACCESS_TOKEN = 'test-access-token';

function readBody(request: IncomingMessage) {
  const isCompressed = request.headers['content-encoding'] === 'gzip';
  return json(isCompressed ? request.pipe(createGunzip()) : request);
}

function createFailure(token: string, error: string) {
  return { status: 'error', message: `"${token}" failed`, details: { error } };
}

/** Expo's push API on loopback, built from its documentation. A receipt's id is its token. */
export async function startExpoPushServer() {
  const createState = () => ({
    /** The messages of each accepted request. */
    batches: [],
    /** Error codes by token. */
    ticketErrors: {},
    /** By token: an error code, or null for a delivery. The others are not ready. */
    receipts: {},
    /** Consumed one per request: an HTTP status, `hang` or `disconnect`. */
    faults: [],
  });

  function sendMessages(messages) {
    expo.state.batches.push(messages);
    return messages.map((message) => {
      const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
      const error = isTooBig ? 'MessageTooBig' : expo.state.ticketErrors[message.to];
      return error ? createFailure(message.to, error) : { status: 'ok', id: message.to };
    });
  }

  function getReceipts({ ids }) {
    const { receipts } = expo.state;
    return Object.fromEntries(
      ids
        .filter((id) => id in receipts)
        .map((id) => [id, receipts[id] ? createFailure(id, receipts[id]) : { status: 'ok' }]),
    );
  }

  function findFault(request: IncomingMessage, body) {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return 401;
    return body.length > MAX_MESSAGES_PER_REQUEST ? 400 : expo.state.faults.shift();
  }

  const routes = {
    '/--/api/v2/push/send': sendMessages,
    '/--/api/v2/push/getReceipts': getReceipts,
  };
  const server = createServer(async (request, response) => {
    const body = await readBody(request);
    const fault = findFault(request, body);
    if (fault === 'hang') return;
    if (fault === 'disconnect') {
      response.destroy();
    } else if (fault) {
      response
        .writeHead(fault)
        .end(JSON.stringify({ errors: [{ code: 'ERROR', message: 'Failed' }] }));
    } else {
      response.end(JSON.stringify({ data: routes[request.url](body) }));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const expo = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state: createState(),
    resetState() {
      expo.state = createState();
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return expo;
}
