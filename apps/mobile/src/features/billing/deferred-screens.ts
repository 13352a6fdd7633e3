export { MembershipScreen } from './membership-screen';
export { PricesScreen } from './prices-screen';
