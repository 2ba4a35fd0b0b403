// The place index groups places into buckets by the first letters of each word of their name.
import deburr from 'lodash/deburr.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';

const BUCKET_KEY_LENGTH = 2;
const MAX_RESULT_COUNT = 20;
const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);
/** Indexing these words would make their buckets many times larger than the others. */
const STOP_WORDS = new Set('st mt ft san santa de del di la le les el en sur'.split(' '));

/** Splits a name into lower-case words without accents, apostrophes or other punctuation. */
function getWords(text) {
  const foldedText = deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/['‘’ʻ]/g, '');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function abbreviateWord(word) {
  return ABBREVIATIONS.get(word) ?? word;
}

function startsAnyWord(words, queryWord) {
  return words.some(
    (word) => word.startsWith(queryWord) || abbreviateWord(word) === abbreviateWord(queryWord),
  );
}

/** Returns the key of each bucket that holds a place named `name`. A search reads the first. */
export function getBucketKeys(name) {
  const words = getWords(name);
  const significantWords = words.filter(
    (word) => word.length >= BUCKET_KEY_LENGTH && !STOP_WORDS.has(abbreviateWord(word)),
  );
  const indexedWords = significantWords.length > 0 ? significantWords : words;
  return uniq(indexedWords.map((word) => word.slice(0, BUCKET_KEY_LENGTH)));
}

/**
 * Keeps the places in which each word of `query` starts a word of the name or, after the first, of
 * the region. Exact names come first, and then the largest places.
 */
export function rankPlaces(places, query) {
  const queryWords = getWords(query);
  const matches = places
    .map((place) => ({ place, nameWords: getWords(place.name) }))
    .filter(({ place, nameWords }) =>
      queryWords.every(
        (queryWord, index) =>
          startsAnyWord(nameWords, queryWord) ||
          (index > 0 && startsAnyWord(getWords(place.region), queryWord)),
      ),
    );
  const isExact = ({ nameWords }) => nameWords.join(' ') === queryWords.join(' ');
  return orderBy(matches, [isExact, 'place.population'], ['desc', 'desc'])
    .slice(0, MAX_RESULT_COUNT)
    .map(({ place }) => place);
}
