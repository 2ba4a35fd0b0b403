import deburr from 'lodash/deburr.js';
import orderBy from 'lodash/orderBy.js';

const BUCKET_KEY_LENGTH = 2;
const MIN_INDEXED_WORD_LENGTH = 4;
const MAX_RESULT_COUNT = 20;
const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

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

/** The words that a name is indexed under. Words such as "de" and "Saint" count only on their own. */
export function getIndexedWords(name) {
  const words = getWords(name);
  const significantWords = words.filter(
    (word) => abbreviateWord(word).length >= MIN_INDEXED_WORD_LENGTH,
  );
  return significantWords.length > 0 ? significantWords : words;
}

export function getBucketKey(word) {
  return word.slice(0, BUCKET_KEY_LENGTH);
}

/** Keeps the places in which each word of `query` starts a word. Exact names lead, then cities. */
export function rankPlaces(places, query) {
  const queryWords = getWords(query);
  const matches = places
    .map((place) => ({ place, words: getWords(place.name) }))
    .filter(({ words }) =>
      queryWords.every((queryWord) =>
        words.some(
          (word) =>
            word.startsWith(queryWord) || abbreviateWord(word) === abbreviateWord(queryWord),
        ),
      ),
    );
  const isExact = ({ words }) => words.join(' ') === queryWords.join(' ');
  return orderBy(matches, [isExact, 'place.population'], ['desc', 'desc'])
    .slice(0, MAX_RESULT_COUNT)
    .map(({ place }) => place);
}
