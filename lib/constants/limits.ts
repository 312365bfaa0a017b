export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_MONEY = 100_000_000_000;
export const MAX_UNITS_PER_BUILDING = 500;
export const MIN_YEAR = 1900;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
