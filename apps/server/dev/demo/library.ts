import type { Context } from '../../src/context';
import type { DemoPeople } from './people';

export async function seedLibrary(_context: Context, _people: DemoPeople): Promise<void> {}
