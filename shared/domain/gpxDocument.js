import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser } from 'fast-xml-parser';
import escape from 'lodash/escape.js';

import { MAX_GPX_BYTES } from '../../functions/contract/limits.js';
import { UserError } from './errors.js';
import { formatBytes, formatCount } from './format.js';

const MAX_NESTING_DEPTH = 100;
/** Counts parsed elements and attributes, which excludes those of track and route points. */
const MAX_NODE_COUNT = 200_000;
/** The parser appends text one character at a time, at about 30 bytes of heap each. */
const MAX_TEXT_LENGTH = 2_000_000;
const MAX_TRAILER_LENGTH = 4096;

const COMMENT_OR_CDATA_PATTERN = /<!--[^]*?(?:-->|$)|<!\[CDATA\[([^]*?)(?:\]\]>|$)/g;
const ROOT_START_PATTERN = /<(?:[\w.-]+:)?gpx[\s/>]/;
const ROOT_END_PATTERN = /<\/(?:[\w.-]+:)?gpx\s*>|<(?:[\w.-]+:)?gpx(?:\s[^<>]*)?\/>/;

const NOT_GPX_MESSAGE = 'This is not a GPX file. Export the route as GPX and try again.';
export const DAMAGED_FILE_MESSAGE = 'This GPX file is damaged. Export or download it again.';

const PARSER_OPTIONS = {
  ignoreAttributes: false,
  removeNSPrefix: true,
  // Keeps a name such as 007 a string.
  parseTagValue: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  jPath: false,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute,
  // These hold nearly all of a file, so they stay text, from which gpxPoints.js reads the points.
  stopNodes: ['gpx.trk.trkseg', 'gpx.rte'],
};

/** Lets a caller refuse a file by its size before reading it into memory. */
export function checkGpxSize(sizeBytes) {
  if (sizeBytes > MAX_GPX_BYTES) {
    throw new UserError(`This file is too large. The limit is ${formatBytes(MAX_GPX_BYTES)}.`);
  }
}

function createTextLengthError() {
  const limit = formatCount(MAX_TEXT_LENGTH, 'character');
  return new UserError(`This GPX file has a text longer than ${limit}. Export only the route.`);
}

/**
 * Returns equivalent XML in which every `<` starts a tag. `replace` would hold all matches in memory
 * at once, and could not stop when escaping has expanded the text beyond the limit.
 */
function removeCommentsAndCdata(xml) {
  let result = '';
  let startIndex = 0;
  for (const match of xml.matchAll(COMMENT_OR_CDATA_PATTERN)) {
    const [markup, cdata = ''] = match;
    if (cdata.length > MAX_TEXT_LENGTH) throw createTextLengthError();
    result += xml.slice(startIndex, match.index) + escape(cdata);
    checkGpxSize(result.length);
    startIndex = match.index + markup.length;
  }
  return result + xml.slice(startIndex);
}

function checkTextLengths(xml) {
  let startIndex = 0;
  while (xml.length - startIndex > MAX_TEXT_LENGTH) {
    const tagIndex = xml.lastIndexOf('<', startIndex + MAX_TEXT_LENGTH);
    if (tagIndex < startIndex) throw createTextLengthError();
    startIndex = tagIndex + 1;
  }
}

/** Returns a tree in which children are arrays, text is `#text` and attributes start with `@_`. */
export function parseXml(xml) {
  let nodeCount = 0;
  function checkElement(tagName, path, attributes = {}) {
    nodeCount += 1 + Object.keys(attributes).length;
    if (nodeCount > MAX_NODE_COUNT) {
      const limit = formatCount(MAX_NODE_COUNT, 'entry', 'entries');
      throw new UserError(
        `This GPX file has over ${limit} besides its route. Export only the route.`,
      );
    }
    if (path.getDepth() > MAX_NESTING_DEPTH) {
      throw new UserError(`This GPX file is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
    }
    // After a missing end tag, the parser nests the following tracks, where they would be lost.
    if (tagName === 'trk' && path.getDepth() !== 2) throw new UserError(DAMAGED_FILE_MESSAGE);
    return tagName;
  }

  try {
    return new XMLParser({ ...PARSER_OPTIONS, updateTag: checkElement }).parse(xml);
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError(DAMAGED_FILE_MESSAGE, { cause: error });
  }
}

/** Returns the `gpx` element of a complete GPX file, or throws a UserError that names the cause. */
export function parseGpxDocument(bytes) {
  if (bytes.length === 0) throw new UserError('This file is empty.');
  checkGpxSize(bytes.length);
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  const xml = removeCommentsAndCdata(decoder.decode(bytes));

  const rootIndex = xml.search(ROOT_START_PATTERN);
  if (rootIndex === -1) throw new UserError(NOT_GPX_MESSAGE);
  if (xml.slice(0, rootIndex).includes('<!ENTITY')) {
    throw new UserError('This GPX file defines its own XML entities, which are not supported.');
  }
  // The parser accepts unclosed elements, so it would read a truncated file as a shorter route.
  if (!ROOT_END_PATTERN.test(xml.trimEnd().slice(-MAX_TRAILER_LENGTH))) {
    throw new UserError('This GPX file is incomplete. Export or download it again.');
  }
  checkTextLengths(xml);

  const rootElements = parseXml(xml).gpx ?? [];
  if (rootElements.length === 0) throw new UserError(NOT_GPX_MESSAGE);
  if (rootElements.length > 1) throw new UserError(DAMAGED_FILE_MESSAGE);
  return rootElements[0];
}
