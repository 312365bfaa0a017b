/** The database or backup file was written by a newer release. */
export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'UnsupportedSchemaVersionError';
  }
}
