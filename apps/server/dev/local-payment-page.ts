import { formatMoney } from '@runclub/domain/money';
import type { PaymentStatus } from '@runclub/domain/payment';
import type { FastifyInstance } from 'fastify';
import { renderPage } from '../src/features/billing/page-layout';
import type { CheckoutRequest } from '../src/features/billing/payment-provider';
import { NotFound } from '../src/http/refusal';
import { LOCAL_CHECKOUT_PATH, type LocalCard, type LocalPayments } from './local-payments';

interface Outcome {
  name: string;
  label: string;
  status: PaymentStatus;
  card?: LocalCard;
}

const OUTCOMES: Outcome[] = [
  { name: 'succeed', label: 'Succeed', status: 'succeeded' },
  {
    name: 'succeed-once',
    label: 'Succeed, then fail at renewal',
    status: 'succeeded',
    card: 'declining',
  },
  { name: 'fail', label: 'Fail', status: 'failed' },
  { name: 'refuse', label: 'Refuse', status: 'refused' },
];

function renderCheckout(request: CheckoutRequest): string {
  const buttons = OUTCOMES.map(
    ({ name, label }, index) =>
      `<button class="action ${index === 0 ? 'primary' : ''}"
        formaction="${LOCAL_CHECKOUT_PATH}/${request.paymentId}/${name}">${label}</button>`,
  );
  return renderPage({
    eyebrow: 'Local payment provider',
    title: request.kind === 'checkout' ? formatMoney(request) : 'Save a card',
    paragraphs: [`${request.description}.`, 'No money moves. Choose how this ends.'],
    actionsHtml: `<form method="post">${buttons.join('')}</form>`,
  });
}

/** Stands in for the provider's own checkout page. */
export function registerLocalPaymentPage(app: FastifyInstance, payments: LocalPayments): void {
  function loadRequest(paymentId: string): CheckoutRequest {
    const checkout = payments.checkouts.get(paymentId);
    if (!checkout) throw new NotFound('checkout');
    return checkout.request;
  }

  app.register((scope, _options, done) => {
    // The form has no fields, but Fastify refuses a content type that has no parser.
    scope.addContentTypeParser('application/x-www-form-urlencoded', () => Promise.resolve());

    scope.get<{ Params: { paymentId: string } }>(
      `${LOCAL_CHECKOUT_PATH}/:paymentId`,
      ({ params }, reply) =>
        reply.type('text/html; charset=utf-8').send(renderCheckout(loadRequest(params.paymentId))),
    );

    scope.post<{ Params: { paymentId: string; outcome: string } }>(
      `${LOCAL_CHECKOUT_PATH}/:paymentId/:outcome`,
      async ({ params }, reply) => {
        const { paymentId, returnUrl } = loadRequest(params.paymentId);
        const outcome = OUTCOMES.find(({ name }) => name === params.outcome);
        if (!outcome) throw new NotFound('outcome');
        const result = payments.completeCheckout(paymentId, outcome.status, outcome.card);
        await payments.sendCallback({ paymentId, result });
        return reply.redirect(returnUrl, 303);
      },
    );
    done();
  });
}
