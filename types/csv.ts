/** A number is written as digits and null as an empty cell. A string is always written as text. */
export type CsvCell = string | number | null;

export type CsvTable = readonly (readonly CsvCell[])[];
