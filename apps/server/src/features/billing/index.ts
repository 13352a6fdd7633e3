import type { billingContract } from '@runclub/contract/features/billing';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { clearPastDueJob } from './clear-past-due-job';
import { editMembership } from './edit-membership';
import { getBilling, getMemberBilling } from './get-billing';
import { createPayment, updatePaymentMethod } from './open-checkout';
import { getPrices, previewPrices } from './prices';
import { recordPayment } from './record-payment';
import { renewMembershipsJob } from './renew-memberships-job';
import { requestMembershipChange } from './request-change';
import { deleteCustomerJob } from './saved-method';
import { setPrices } from './set-prices';
import { settlePaymentJob } from './settle-payment';
import { undoMembershipChange } from './undo-change';
import { undoPayment } from './undo-payment';

export const billingHandlers: Handlers<typeof billingContract> = {
  getBilling,
  createPayment,
  updatePaymentMethod,
  requestMembershipChange,
  undoMembershipChange,
  getPrices,
  previewPrices,
  setPrices,
  getMemberBilling,
  editMembership,
  recordPayment,
  undoPayment,
};

export const billingJobs: Job<unknown>[] = [
  renewMembershipsJob,
  settlePaymentJob,
  deleteCustomerJob,
  clearPastDueJob,
];
