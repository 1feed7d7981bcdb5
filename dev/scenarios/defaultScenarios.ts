import type { Scenarios } from '../preview/scenario';

export const scenarios: Scenarios = {
  default: {},
};
