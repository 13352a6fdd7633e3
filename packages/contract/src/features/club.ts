import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { email, singleLine } from '../fields';

export interface Club {
  name: string;
  /** Null until an admin has saved the club's details. */
  contactEmail: string | null;
  timeZone: string;
}

export const clubContract = {
  getClub: {
    access: 'public',
    input: object({}),
    output: declareOutput<Club>(),
  },
  updateClub: {
    access: 'admin',
    input: object({ name: singleLine(60, 'Enter the club’s name'), contactEmail: email() }),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
