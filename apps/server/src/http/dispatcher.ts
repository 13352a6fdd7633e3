import { contract, FUNCTION_NAMES, type FunctionName } from '@runclub/contract';
import type { FunctionDefinition } from '@runclub/contract/define';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  type CallerContext,
  createContext,
  type Dependencies,
  type PublicContext,
} from '../context';
import { handleOnce } from '../features/accounts/completed-requests';
import { handlers } from '../features/handlers';
import { authorizeRequest } from './authorize';
import { SerializedOutput } from './handler';
import { getNetwork } from './network';
import { parseInput } from './parse-input';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

type RequestContext = PublicContext | CallerContext;

/** `Handlers` has already matched each handler's context and input to its definition. */
type AnyHandler = (context: RequestContext, input: unknown) => Promise<object | undefined>;

async function createRequestContext(
  dependencies: Dependencies,
  request: FastifyRequest,
  { access }: FunctionDefinition,
): Promise<RequestContext> {
  const context = createContext(dependencies);
  return access === 'public'
    ? { ...context, network: getNetwork(request.ip) }
    : { ...context, caller: await authorizeRequest(context, request, access) };
}

function callHandler(
  functionName: FunctionName,
  context: RequestContext,
  input: unknown,
): Promise<object | undefined> {
  const { isDeduplicated }: FunctionDefinition = contract[functionName];
  const { requestId } = input as { requestId?: string };
  const handle = handlers[functionName] as AnyHandler;
  return isDeduplicated && requestId && 'caller' in context
    ? handleOnce(context, { functionName, requestId }, (transaction) => handle(transaction, input))
    : handle(context, input);
}

/** Serves each contract function at `POST /api/<name>`: authorize, validate, then handle. */
export function registerDispatcher(app: FastifyInstance, dependencies: Dependencies): void {
  app.decorateRequest('requestContext', null);

  for (const name of FUNCTION_NAMES) {
    const definition: FunctionDefinition = contract[name];

    app.post(`/api/${name}`, {
      bodyLimit: definition.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
      // Runs before the body is read, so an unauthorized client cannot make the server buffer one.
      async onRequest(request) {
        const context = await createRequestContext(dependencies, request, definition);
        request.setDecorator('requestContext', context);
      },
      async handler(request, reply) {
        const context = request.getDecorator<RequestContext>('requestContext');
        const input = await parseInput(definition.input, request.body);
        const output = await callHandler(name, context, input);
        reply.type('application/json; charset=utf-8').header('cache-control', 'no-store');
        return output instanceof SerializedOutput ? output.json : JSON.stringify(output ?? {});
      },
    });
  }
}
