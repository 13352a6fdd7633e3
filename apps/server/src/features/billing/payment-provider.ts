export interface PaymentProvider {}
