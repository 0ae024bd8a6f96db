import type { coping as english } from '../en/coping';

export const coping: typeof english = {};
