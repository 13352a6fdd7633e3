import type { InferType } from 'yup';
import { accountsContract } from './features/accounts';
import { bookingsContract } from './features/bookings';
import { clubContract } from './features/club';
import { homeContract } from './features/home';
import { practicesContract } from './features/practices';
import { workoutsContract } from './features/workouts';

export const contract = {
  ...accountsContract,
  ...bookingsContract,
  ...clubContract,
  ...homeContract,
  ...practicesContract,
  ...workoutsContract,
};

export type Contract = typeof contract;
export type FunctionName = keyof Contract;
export type Input<Name extends FunctionName> = InferType<Contract[Name]['input']>;
export type Output<Name extends FunctionName> = NonNullable<Contract[Name]['output']['type']>;

export const FUNCTION_NAMES = Object.keys(contract) as FunctionName[];
