type EnglishPlural = { one: string; other: string };
type SlavicPlural = { one: string; few: string; many: string; other: string };

/** The shape of the English `Messages`, with Ukrainian and Russian plural categories. */
type SlavicMessages<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string
    ? string
    : Messages[Key] extends EnglishPlural
      ? SlavicPlural
      : SlavicMessages<Messages[Key]>;
};

/** The dot-separated paths of every message in `Messages`. */
export type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

interface Namespace<Messages> {
  en: Messages;
  uk: NoInfer<SlavicMessages<Messages>>;
  ru: NoInfer<SlavicMessages<Messages>>;
}

/** Makes the compiler check that uk and ru have the keys of en. `errors` is keyed by error code. */
export function defineNamespace<Messages extends object>(
  namespace: Namespace<Messages>,
): Namespace<Messages> {
  return namespace;
}
