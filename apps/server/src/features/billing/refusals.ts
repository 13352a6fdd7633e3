export const PAYMENT_UNAVAILABLE = {
  code: 'paymentUnavailable',
  message: 'Payment is unavailable, try later',
};

export const PAYMENT_IN_PROGRESS = {
  code: 'paymentInProgress',
  message: 'A payment is already in progress. Try again once it has finished.',
};

export const NO_PRICE = {
  code: 'noPrice',
  message: 'This plan can’t be paid for in the app. Contact the club.',
};

export const MEMBERSHIP_CHANGED = {
  code: 'membershipChanged',
  message: 'This membership was just paid or changed. Check it before trying again.',
};
