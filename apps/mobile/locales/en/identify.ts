export const identify = {};
