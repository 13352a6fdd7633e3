import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const billingRoutes = {
  Membership: {
    screen: deferScreen('MembershipScreen'),
    linking: 'membership',
    options: { title: 'Membership' },
  },
  Prices: {
    screen: deferScreen('PricesScreen'),
    linking: 'admin/prices',
    options: { title: 'Prices' },
    if: requirePermission('admin'),
  },
  EditMembership: {
    screen: deferScreen('EditMembershipScreen'),
    linking: 'admin/members/:memberId/membership',
    options: { title: 'Edit membership' },
    if: requirePermission('admin'),
  },
  RecordPayment: {
    screen: deferScreen('RecordPaymentScreen'),
    linking: 'admin/members/:memberId/payment',
    options: { title: 'Record a payment' },
    if: requirePermission('admin'),
  },
};
