export const MEGABYTE = 1024 * 1024;

/** Of a JSON body, unless its endpoint allows more. */
export const MAX_BODY_BYTES = 1 * MEGABYTE;
