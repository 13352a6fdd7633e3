import type { Context } from '../../src/context';
import type { DemoPeople } from './people';

export async function seedFamilies(_context: Context, _people: DemoPeople): Promise<void> {}
