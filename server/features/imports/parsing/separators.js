/** Splits a cell into a list. A comma inside brackets belongs to its item. */
export const ITEM_SEPARATOR = /[;|\n]|,(?![^(]{0,200}\))/;

/** For names and sentences, which have commas of their own. */
export const PHRASE_SEPARATOR = /[;|\n]/;
