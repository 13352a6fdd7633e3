export { EditMembershipScreen } from './edit-membership-screen';
export { MembershipScreen } from './membership-screen';
export { PricesScreen } from './prices-screen';
export { RecordPaymentScreen } from './record-payment-screen';
