import { decompressSync } from 'fflate';

const IMAGE_SIGNATURES = { png: /^\x89PNG/, jpg: /^\xff\xd8\xff/, webp: /^RIFF[^]{4}WEBP/ };
const GZIP_FIRST_BYTE = 0x1f;
const ZLIB_FIRST_BYTE = 0x78;

/** Returns 'png', 'jpg' or 'webp', or null when `bytes` is none of them. */
export function getImageFormat(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  const formats = Object.keys(IMAGE_SIGNATURES);
  return formats.find((format) => IMAGE_SIGNATURES[format].test(header)) ?? null;
}

/** Packages store vector tiles with gzip, with zlib or uncompressed. */
export function decompressVectorTile(bytes) {
  return [GZIP_FIRST_BYTE, ZLIB_FIRST_BYTE].includes(bytes[0]) ? decompressSync(bytes) : bytes;
}
