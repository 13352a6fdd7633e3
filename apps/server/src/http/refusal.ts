import { COMMON_ERROR_STATUSES, type ErrorDetails } from '@runclub/contract/errors';

const RULE_REFUSAL_STATUS = 409;

/** An expected failure. Its message is shown to the user, and it rolls back the transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(details: ErrorDetails) {
    super(details.message);
    this.status = COMMON_ERROR_STATUSES[details.code] ?? RULE_REFUSAL_STATUS;
    this.details = details;
  }
}

/** The one answer for both a missing record and one that the caller may not see. */
export class NotFound extends Refusal {
  constructor(noun: string) {
    super({ code: 'notFound', message: `We couldn’t find that ${noun}` });
  }
}

/** `fields` maps an input path to the message that a form shows beside that field. */
export class InvalidInput extends Refusal {
  constructor(fields: Record<string, string>) {
    const message = Object.entries(fields)
      .map(([path, fieldMessage]) => `${path}: ${fieldMessage}`)
      .join('; ');
    super({ code: 'invalidInput', message, fields });
  }
}
