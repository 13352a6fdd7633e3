import type { FunctionName, Input, Output } from '@runclub/contract';
import type { Api } from './session';

/** Every cache key starts with a function's name, by which the offline policy finds its definition. */
export type QueryKey<Name extends FunctionName> = readonly [Name, Input<Name>];

export function getQueryKey<Name extends FunctionName>(
  name: Name,
  input: Input<Name>,
): QueryKey<Name> {
  return [name, input];
}

export function getQueryOptions<Name extends FunctionName>(
  api: Api,
  name: Name,
  input: Input<Name>,
): { queryKey: QueryKey<Name>; queryFn: () => Promise<Output<Name>> } {
  return { queryKey: getQueryKey(name, input), queryFn: () => api.call(name, input) };
}
