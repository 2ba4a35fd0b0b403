import { UserError } from './errors.js';
import { formatBytes } from './format.js';

/** A package may not use this last part of the disk, which positions and alerts need. */
const RESERVED_BYTES = 50 * 1024 * 1024;
const MAX_NAME_LENGTH = 80;
const EXTENSION_PATTERN = /\.mbtiles$/i;
const FULL_DISK_PATTERN = /ENOSPC|no space left|enough space|disk is full/i;
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

/** Returns null if a file of `sizeBytes` fits. */
export function getFreeSpaceError({ sizeBytes, freeBytes }) {
  const missingBytes = sizeBytes + RESERVED_BYTES - freeBytes;
  if (missingBytes <= 0) return null;
  return new UserError(
    `Not enough storage on this phone. Free up ${formatBytes(missingBytes)} and try again.`,
  );
}

/** Returns a URL object. A link without a scheme gets https. */
export function parsePackageUrl(text) {
  const link = text.trim();
  const absoluteLink = link.includes('://') ? link : `https://${link}`;
  if (!/^https?:\/\/[^\s/]*[.:][^\s/]/i.test(absoluteLink) || !URL.canParse(absoluteLink)) {
    throw new UserError('Enter a link such as https://example.com/alps.mbtiles');
  }
  return new URL(absoluteLink);
}

export function getUrlFileName(url) {
  const encodedName = url.pathname.split('/').at(-1);
  try {
    return decodeURIComponent(encodedName);
  } catch {
    return encodedName;
  }
}

/** Prefers the file's name, because the declared one is often a tool's default. */
export function getPackageName({ fileName, declaredName }) {
  const baseName = fileName.replace(EXTENSION_PATTERN, '');
  const name = EXTENSION_PATTERN.test(fileName) ? baseName : declaredName || baseName;
  return name.slice(0, MAX_NAME_LENGTH) || 'Map package';
}

function getDownloadFailureMessage(error, url) {
  const httpStatus = error.message.match(HTTP_STATUS_PATTERN)?.[1];
  if (httpStatus) return `The server answered with error ${httpStatus}. Check the link.`;

  const message = 'The download did not finish. Check your connection and the link.';
  return url.protocol === 'http:' ? `${message} Phones may block links without https.` : message;
}

/** Names the cause of a failed transfer. `url` is undefined for an import. */
export function toTransferError(error, url) {
  if (error instanceof UserError) return error;
  if (FULL_DISK_PATTERN.test(error.message)) {
    return new UserError('Not enough storage on this phone. Free up some space and try again.');
  }
  const message = url ? getDownloadFailureMessage(error, url) : 'The file could not be read.';
  return new UserError(message, { cause: error });
}
