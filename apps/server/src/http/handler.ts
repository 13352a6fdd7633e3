import type { Contract, FunctionName, Input, Output } from '@runclub/contract';
import type { NoOutput } from '@runclub/contract/define';
import type { CallerContext, PublicContext } from '../context';

/** Output that PostgreSQL has already serialized, sent on without being parsed. */
export class SerializedOutput<Value> {
  declare readonly valueType: Value;
  readonly json: string;

  constructor(json: string) {
    this.json = json;
  }
}

type HandlerResult<Value> = Value extends NoOutput ? void : Value | SerializedOutput<Value>;

type Handler<Name extends FunctionName> = (
  context: Contract[Name]['access'] extends 'public' ? PublicContext : CallerContext,
  input: Input<Name>,
) => Promise<HandlerResult<Output<Name>>>;

/** One handler for each function of a contract. A missing one is a compile error. */
export type Handlers<Functions> = { [Name in keyof Functions & FunctionName]: Handler<Name> };
