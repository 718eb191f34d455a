export const installations = {} as const;
