export const craving = {};
