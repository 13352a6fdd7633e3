import { Refusal } from '../../http/refusal';

export class UnreadableFile extends Refusal {
  constructor(message: string) {
    super({ code: 'unreadableFile', message });
  }
}

export class TooManyRows extends Refusal {
  constructor() {
    super({
      code: 'tooLarge',
      message: 'This file has more than 20,000 rows. Split it and import each part.',
    });
  }
}
