import type { components } from './schema.gen';

/** Every named schema of the API, as in `Schemas['Alert']`. */
export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Site = Schemas['Site'];
export type Installation = Schemas['Installation'];
export type Inspection = Schemas['Inspection'];
export type Defect = Schemas['Defect'];
