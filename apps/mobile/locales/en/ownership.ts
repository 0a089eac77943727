export const ownership = {};
