import { InvalidInput } from '../../http/refusal';

export class EmailInUse extends InvalidInput {
  constructor() {
    super({ email: 'This email is already on the club list' });
  }
}
