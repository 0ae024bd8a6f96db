export const coping = {};
