/** Why a rule refuses an action: `code` for programs, `message` for the user. */
export interface RefusalReason<Code extends string = string> {
  code: Code;
  message: string;
}
