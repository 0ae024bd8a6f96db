import type { craving as english } from '../en/craving';

export const craving: typeof english = {};
