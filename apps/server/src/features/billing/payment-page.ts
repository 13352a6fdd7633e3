/** The page needs no sign-in, so it shows nothing that identifies the member. */
import { formatMoney } from '@runclub/domain/money';
import { formatPrice } from '@runclub/domain/payment';
import escapeHtml from 'escape-html';
import { MEMBERSHIP_PATH } from './membership-notices';
import { renderPage } from './page-layout';
import type { Payment } from './payment-store';
import { describePurchase } from './settle-payment';

const RETURN_LINK = `<a class="action primary" href="${MEMBERSHIP_PATH}">Back to the app</a>`;

export function getPaymentPath(paymentId: string): string {
  return `/pay/${paymentId}`;
}

export function getCancelPath(paymentId: string): string {
  return `${getPaymentPath(paymentId)}/cancel`;
}

function describePayment(payment: Payment): { title: string; paragraphs: string[] } {
  const isCharge = payment.kind !== 'methodUpdate';
  switch (payment.status) {
    case 'open':
      return {
        title: isCharge ? `Pay ${formatMoney(payment)}` : 'Update your payment method',
        paragraphs: [
          isCharge ? `${describePurchase(payment)}.` : 'Nothing is charged now.',
          'Your payment method is saved and charged on each renewal date, currently ' +
            `${formatPrice(payment)}. You can pause or cancel in the app at any time.`,
        ],
      };
    case 'processing':
      return {
        title: 'Waiting for your bank',
        paragraphs: ['This can take a few days. The app shows the result when it arrives.'],
      };
    case 'succeeded':
      return isCharge
        ? {
            title: 'Payment received',
            paragraphs: [`${describePurchase(payment)}: ${formatMoney(payment)}. Thank you.`],
          }
        : { title: 'Payment method saved', paragraphs: ['It is used from your next renewal.'] };
    case 'failed':
      return {
        title: 'That didn’t go through',
        paragraphs: ['Nothing was charged. You can try again from the app.'],
      };
    case 'refused':
      return {
        title: 'Payment not completed',
        paragraphs: ['Nothing was charged. You can start again from the app.'],
      };
  }
}

function renderActions({ id, status, checkoutUrl, isInAppBrowser }: Payment): string {
  if (status === 'open') {
    return `<a class="action primary" href="${escapeHtml(checkoutUrl)}">Continue to secure payment</a>
      <a class="action" href="${getCancelPath(id)}">Not now</a>`;
  }
  return isInAppBrowser ? '<strong>Close this page to return to the app.</strong>' : RETURN_LINK;
}

export function renderPaymentPage(clubName: string, payment: Payment): string {
  return renderPage({
    ...describePayment(payment),
    eyebrow: clubName,
    actionsHtml: renderActions(payment),
  });
}

export function renderMissingPaymentPage(clubName: string): string {
  return renderPage({
    eyebrow: clubName,
    title: 'We couldn’t find that payment',
    paragraphs: ['The link may be incomplete. You can start again from the app.'],
    actionsHtml: RETURN_LINK,
  });
}
