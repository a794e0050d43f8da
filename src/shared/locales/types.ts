import type { en } from './en';

/** CLDR plural categories. A locale needs each category that its language uses for integers. */
type PluralForms = Partial<Record<'zero' | 'one' | 'two' | 'few' | 'many', string>> & {
  other: string;
};

type TranslationTree<Node> = {
  [Key in keyof Node]: Node[Key] extends string
    ? string
    : Node[Key] extends PluralForms
      ? PluralForms
      : TranslationTree<Node[Key]>;
};

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

/** The shape of every locale, derived from English so that a missing key fails compilation. */
export type Translations = TranslationTree<typeof en>;

export type TranslationKey = KeyPath<typeof en>;
