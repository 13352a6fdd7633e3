import Fastify from 'fastify';
import Stripe from 'stripe';

const SECRET_KEY = 'sk_test_loopback';
const WEBHOOK_SECRET = 'whsec_loopback';

/** Off-session charges to these payment methods do not succeed. Any other id does. */
export const DECLINED_METHOD = 'pm_declined';
export const DELAYED_METHOD = 'pm_delayed';

type Response = [status: number, body: object];

export type StripeServer = Awaited<ReturnType<typeof startStripeServer>>;

function createError(status: number, type: string, code?: string): Response {
  return [status, { error: { type, code, message: code ?? type } }];
}

const MISSING = createError(404, 'invalid_request_error', 'resource_missing');

/** The part of Stripe's API that the adapter uses, on loopback, modeled on the SDK's types. */
export async function startStripeServer() {
  const sessions = new Map();
  /** The off-session charges, oldest first. */
  const intents = [];
  const deletedCustomers = new Set<string>();
  const responsesByIdempotencyKey = new Map<string, Response>();
  const requests = [];
  /** Routes, such as `POST /v1/payment_intents`, that act and then close the connection. */
  const routesWithLostReply = new Set<string>();

  const routes: Record<string, (params, id: string) => Response> = {
    'POST /v1/checkout/sessions'(params) {
      if (deletedCustomers.has(params.customer)) return MISSING;
      const id = `cs_${sessions.size + 1}`;
      sessions.set(id, {
        id,
        object: 'checkout.session',
        url: `${url}/checkout/${id}`,
        mode: params.mode,
        status: 'open',
        payment_status: params.mode === 'setup' ? 'no_payment_required' : 'unpaid',
        client_reference_id: params.client_reference_id,
        customer: params.customer ?? null,
        payment_intent: null,
        setup_intent: null,
      });
      return [200, sessions.get(id)];
    },
    'GET /v1/checkout/sessions/:id'(params, id) {
      if (!sessions.has(id)) return MISSING;
      const session = { ...sessions.get(id) };
      for (const field of ['payment_intent', 'setup_intent']) {
        const isExpanded = Object.values(params).includes(`${field}.payment_method`);
        if (!isExpanded) session[field] = session[field]?.id ?? null;
      }
      return [200, session];
    },
    'POST /v1/checkout/sessions/:id/expire'(_params, id) {
      if (!sessions.has(id)) return MISSING;
      if (sessions.get(id).status !== 'open') return createError(400, 'invalid_request_error');
      return [200, Object.assign(sessions.get(id), { status: 'expired' })];
    },
    'GET /v1/payment_intents'({ customer }) {
      const data = intents.filter((intent) => intent.customer === customer).reverse();
      return [200, { object: 'list', data, has_more: false }];
    },
    'POST /v1/payment_intents'(params) {
      if (deletedCustomers.has(params.customer)) return MISSING;
      const statuses = {
        [DECLINED_METHOD]: 'requires_payment_method',
        [DELAYED_METHOD]: 'processing',
      };
      const intent = {
        id: `pi_${intents.length + 1}`,
        object: 'payment_intent',
        status: statuses[params.payment_method] ?? 'succeeded',
        amount: Number(params.amount),
        customer: params.customer,
        metadata: { renewalId: params['metadata[renewalId]'] },
      };
      intents.push(intent);
      return params.payment_method === DECLINED_METHOD
        ? createError(402, 'card_error', 'card_declined')
        : [200, intent];
    },
    'DELETE /v1/customers/:id'(_params, id) {
      if (deletedCustomers.has(id)) return MISSING;
      deletedCustomers.add(id);
      return [200, { id, object: 'customer', deleted: true }];
    },
  };

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  for (const [route, handle] of Object.entries(routes)) {
    const [method, path] = route.split(' ');
    app.route({
      method,
      url: path,
      handler({ headers, body, query, params: { id }, socket }, reply) {
        const params = { ...query, ...body };
        const idempotencyKey = headers['idempotency-key'];
        requests.push({ route, params, idempotencyKey });
        const response =
          headers.authorization === `Bearer ${SECRET_KEY}`
            ? (responsesByIdempotencyKey.get(idempotencyKey) ?? handle(params, id))
            : createError(401, 'invalid_request_error');
        if (idempotencyKey) responsesByIdempotencyKey.set(idempotencyKey, response);
        if (routesWithLostReply.has(route)) socket.destroy();
        else reply.status(response[0]).send(response[1]);
      },
    });
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    /** The settings that point a server here. */
    variables: {
      STRIPE_SECRET_KEY: SECRET_KEY,
      STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
      STRIPE_API_URL: url,
    },
    requests,
    intents,
    deletedCustomers,
    routesWithLostReply,
    getLatestSession: () => [...sessions.values()].at(-1),

    /** Stripe does this after 24 hours. */
    expireIdempotencyKeys: () => responsesByIdempotencyKey.clear(),

    /** Acts as the payer or the bank on the latest session, and returns it. */
    completeSession({
      intentStatus = 'succeeded',
      methodId = 'pm_visa',
      last4 = '4242',
      isReusable = true,
    } = {}) {
      const session = this.getLatestSession();
      session.status = 'complete';
      session.customer ??= `cus_${session.id}`;
      if (session.mode === 'payment' && intentStatus === 'succeeded') {
        session.payment_status = 'paid';
      }
      session[`${session.mode}_intent`] = {
        id: `intent_${session.id}`,
        status: intentStatus,
        payment_method: {
          id: methodId,
          type: 'card',
          card: { brand: 'visa', last4 },
          customer: isReusable ? session.customer : null,
        },
      };
      return session;
    },

    stop: () => app.close(),
  };
}

/** A webhook request as Stripe sends it. */
export function createStripeEvent(type: string, object: object, secret = WEBHOOK_SECRET) {
  const body = JSON.stringify({ id: 'evt_1', object: 'event', type, data: { object } }, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload: body, secret });
  return {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
    body,
  };
}
