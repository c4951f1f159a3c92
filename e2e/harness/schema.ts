import type { components } from '../../src/lib/api/schema.gen';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
