import { toIdKey } from '../../../rules/clientDetails.js';
import { listNameKeys, toNameKey } from '../../../rules/names.js';
import { MultiMap } from './MultiMap.js';
import { RowError } from './RowError.js';

/** Finds the people whom a caseload column names, by name or by `idField`. */
export class Directory {
  #byId = new MultiMap();
  #byName = new MultiMap();
  #unknownCode;

  constructor(people, idField, unknownCode) {
    this.#unknownCode = unknownCode;
    for (const person of people) {
      if (person[idField]) {
        this.#byId.add(toIdKey(person[idField]), person);
      }
      listNameKeys(person).forEach(key => this.#byName.add(key, person));
    }
  }

  /** Returns the ids of the people in `values[field]`, or throws a `RowError`. */
  resolveIds(values, field) {
    // A comma separates people, unless the whole is a name like "Bell, Marcus".
    const references = (values[field] ?? []).flatMap(text =>
      this.#findPeople(text).length > 0
        ? text
        : text.split(/ ?, ?/).filter(Boolean),
    );
    return references.map(value => {
      const people = this.#findPeople(value);
      if (people.length !== 1) {
        const code = people.length === 0 ? this.#unknownCode : 'severalPeople';
        throw new RowError(field, code, { value });
      }
      return people[0].id;
    });
  }

  #findPeople(text) {
    const people = this.#byId.get(toIdKey(text));
    return people.length > 0 ? people : this.#byName.get(toNameKey(text));
  }
}
