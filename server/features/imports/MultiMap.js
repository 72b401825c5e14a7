/** Maps each key to a list of values. */
export class MultiMap {
  #lists = new Map();

  add(key, value) {
    if (this.#lists.has(key)) {
      this.#lists.get(key).push(value);
    } else {
      this.#lists.set(key, [value]);
    }
  }

  get(key) {
    return this.#lists.get(key) ?? [];
  }
}
