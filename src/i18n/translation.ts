/** The keys of the English texts. `_one` keys are optional, since Japanese has no singular. */
export type Translation<Texts> = {
  [Key in keyof Texts as Key extends `${string}_one` ? never : Key]: Texts[Key] extends string
    ? string
    : Translation<Texts[Key]>;
} & {
  [Key in keyof Texts as Key extends `${string}_one` ? Key : never]?: string;
};
