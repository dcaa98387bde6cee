export const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  fileMegabytes: 10,
  /** A camera's JPEG shrinks as it is read. Any other picture may be in memory whole. */
  megapixels: { cameraJpeg: 50, other: 6 },
  /** Of all the uploads that are being read or worked on. */
  heldMegabytes: 24,
  /** An account's, those that wait included. */
  uploadsAtOnce: 50,
  accountMegabytes: 200,
  /** How long a picture is kept at least, while no team or athlete uses it. */
  unusedDays: 90,
} as const;
