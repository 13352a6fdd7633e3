import type { Permission } from '@runclub/domain/permissions';
import type { AnyObjectSchema } from 'yup';

export type Access = Permission | 'public';

export type NoOutput = Record<string, never>;

/** Carries a function's output type. It has no content at run time. */
export interface OutputType<Output> {
  readonly type?: Output;
}

export function declareOutput<Output extends object>(): OutputType<Output> {
  return {};
}

export const NO_OUTPUT = declareOutput<NoOutput>();

export interface FunctionDefinition {
  access: Access;
  input: AnyObjectSchema;
  output: OutputType<object>;
  /** Refusal codes beyond `COMMON_ERROR_STATUSES`. */
  refusals?: readonly string[];
  /** How long the app keeps this function's output on the device. By default it is not stored. */
  offlineDays?: number;
  /** Calls with the same `requestId` input take effect once. The app sets it for each retry. */
  isDeduplicated?: boolean;
  /** Raises the request size limit, for a function that takes a file. */
  maxBodyBytes?: number;
}

export type FeatureContract = Record<string, FunctionDefinition>;
