/** The keys of an English namespace, less the singular forms that Chinese and Japanese lack. */
export type Translation<Messages> = {
    [Key in keyof Messages as Key extends `${string}_one`
        ? never
        : Key]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};
