/** A local calendar date in `yyyy-mm-dd` format. String comparison equals chronological comparison. */
export type IsoDate = string;

/** A UTC instant in ISO 8601 format. */
export type IsoTimestamp = string;
