import { contract, type FunctionName, type Input } from '@runclub/contract';
import { callFunction } from '@runclub/contract/client';
import type { FunctionDefinition } from '@runclub/contract/define';
import { type ApiError, COMMON_ERROR_STATUSES } from '@runclub/contract/errors';

/** The app's own HTTP client. It also fails on a refusal that the contract does not declare. */
export function createTestClient(serverUrl: string, token: string | null) {
  return {
    token,
    call: <Name extends FunctionName>(name: Name, input = {} as Input<Name>) =>
      callFunction(serverUrl, name, input, token).catch((error: ApiError) => {
        const { refusals = [] }: FunctionDefinition = contract[name];
        const isDeclared = error.code in COMMON_ERROR_STATUSES || refusals.includes(error.code);
        if (isDeclared || error.isTransient) throw error;
        throw new Error(`${name} does not declare the refusal code ${error.code}`);
      }),
  };
}
