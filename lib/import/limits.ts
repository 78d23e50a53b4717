const BYTES_PER_MEGABYTE = 1024 * 1024;

/** For a picked file, and for a ZIP entry once decompressed. */
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** For all list files together. About 1,100,000 followers. */
export const MAX_TOTAL_MEGABYTES = 256;
export const MAX_TOTAL_BYTES = MAX_TOTAL_MEGABYTES * BYTES_PER_MEGABYTE;
