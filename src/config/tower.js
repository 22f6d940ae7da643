export const LOWEST_LEVEL = 1;
export const HIGHEST_LEVEL = 118;
export const HOTEL_LEVELS = { levelFrom: 102, levelTo: HIGHEST_LEVEL };
export const OBSERVATION_LEVEL = 100;
export const DINING_LEVEL = 101;
