import type { Context } from '../../src/context';
import type { DemoPeople } from './people';

export async function seedChat(_context: Context, _people: DemoPeople): Promise<void> {}
