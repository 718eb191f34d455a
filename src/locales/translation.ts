import type { en } from './en';

/** French, Spanish and Portuguese have a `many` plural category, for millions, that English lacks. */
type ManyForms<Source> = {
  [Key in keyof Source as Key extends `${infer Base}_other` ? `${Base}_many` : never]: string;
};

type Translated<Source> = ManyForms<Source> & {
  [Key in keyof Source]: Source[Key] extends string ? string : Translated<Source[Key]>;
};

/** The shape of a namespace in a language other than English, which is the type source. */
export type Translation<Namespace extends keyof typeof en> = Translated<(typeof en)[Namespace]>;
