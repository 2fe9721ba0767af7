/** The keys of an English area with any text, so a missing or extra key is a type error. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
