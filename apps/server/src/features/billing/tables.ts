import type { Plan } from '@runclub/domain/membership';

export interface BillingTables {
  prices: {
    plan: Plan;
    amount: number;
    period_months: number;
  };
}
