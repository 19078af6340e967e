/** The bytes contradict the save format. */
export class SaveFormatError extends Error {}

/** The bytes use a part of the save format that this parser does not implement. */
export class UnknownEncodingError extends Error {}
