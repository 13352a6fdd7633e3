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
};
