import type { FastifyInstance } from 'fastify';
import { type Context, createContext, type Dependencies } from '../../context';
import { InvalidInput, NotFound } from '../../http/refusal';
import { getClub } from '../club/get-club';
import { applyPaymentResult } from './apply-payment-result';
import {
  getCancelPath,
  getPaymentPath,
  renderMissingPaymentPage,
  renderPaymentPage,
} from './payment-page';
import { type Callback, InvalidCallbackError } from './payment-provider';
import { findPayment } from './payment-store';

export const CALLBACK_PATH = '/pay/callback';

interface PageRoute {
  Params: { paymentId: string };
}

/** The member can return before the callback arrives, so the pages ask the provider themselves. */
async function syncCheckout(
  context: Context,
  paymentId: string,
  operation: 'getCheckout' | 'closeCheckout',
): Promise<void> {
  const provider = context.ports.payments;
  const payment = await findPayment(context.db, paymentId);
  if (!provider || !payment?.checkoutRef) return;
  try {
    await applyPaymentResult(context, payment, await provider[operation](payment.checkoutRef));
  } catch (error) {
    // The page shows the stored status, which a callback or the renewal job corrects.
    context.log.error({ err: error, paymentId }, 'Syncing a checkout failed');
  }
}

async function handleCallback(context: Context, callback: Callback): Promise<void> {
  const provider = context.ports.payments;
  if (!provider) throw new NotFound('page');
  const event = await provider.parseCallback(callback).catch((error: unknown) => {
    if (!(error instanceof InvalidCallbackError)) throw error;
    throw new InvalidInput({ signature: 'The signature is missing or wrong' });
  });
  if (!event) return;
  // An unknown id belongs to another server that shares the provider's account.
  const payment = await findPayment(context.db, event.paymentId);
  if (payment) await applyPaymentResult(context, payment, event.result);
}

export function registerBillingRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  app.get<PageRoute>(getPaymentPath(':paymentId'), async ({ params: { paymentId } }, reply) => {
    const context = createContext(dependencies);
    await syncCheckout(context, paymentId, 'getCheckout');
    const club = await getClub(context);
    const payment = await findPayment(context.db, paymentId);
    const page = payment
      ? renderPaymentPage(club.name, payment)
      : renderMissingPaymentPage(club.name);
    return reply
      .status(payment ? 200 : 404)
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(page);
  });

  // A GET, because the provider's page links here.
  app.get<PageRoute>(getCancelPath(':paymentId'), async ({ params: { paymentId } }, reply) => {
    await syncCheckout(createContext(dependencies), paymentId, 'closeCheckout');
    return reply.redirect(getPaymentPath(paymentId), 303);
  });

  // A signature covers the raw bytes, so this scope leaves bodies unparsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.post<{ Body: Buffer | undefined }>(CALLBACK_PATH, async ({ body, headers }) => {
    await handleCallback(createContext(dependencies), { body: body ?? Buffer.alloc(0), headers });
    return {};
  });
}
