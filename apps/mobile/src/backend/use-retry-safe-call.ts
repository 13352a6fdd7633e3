import { contract, type FunctionName, type Input, type Output } from '@runclub/contract';
import type { FunctionDefinition } from '@runclub/contract/define';
import { hashKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { createRequestId } from './request-id';
import { useApi } from './session';

/**
 * Returns a function that calls `name`. A failed call may only have lost its reply, so sending the
 * same input again reuses its `requestId`, if the contract deduplicates the function.
 */
export function useRetrySafeCall<Name extends FunctionName>(
  name: Name,
): (input: Input<Name>) => Promise<Output<Name>> {
  const api = useApi();
  const unansweredIds = useRef(new Map<string, string>());
  const { isDeduplicated }: FunctionDefinition = contract[name];

  return async (input) => {
    if (!isDeduplicated) return api.call(name, input);
    const inputHash = hashKey([input]);
    const requestId = unansweredIds.current.get(inputHash) ?? createRequestId();
    unansweredIds.current.set(inputHash, requestId);
    const output = await api.call(name, { ...input, requestId });
    unansweredIds.current.delete(inputHash);
    return output;
  };
}
