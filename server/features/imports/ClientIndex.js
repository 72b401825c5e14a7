import { toIdKey } from '../../../rules/clientDetails.js';
import { listNameKeys } from '../../../rules/names.js';
import { MultiMap } from './MultiMap.js';

const ANY = 'any';
const NONE = 'none';

const combineKeys = (client, dobKeys, idKeys) =>
  listNameKeys(client).flatMap(nameKey =>
    dobKeys.flatMap(dobKey =>
      idKeys.map(idKey => `${dobKey} ${idKey} ${nameKey}`),
    ),
  );

/**
 * Finds, in constant time, the clients who may be the same person: those with
 * the same Medicaid ID, or else with the same name and no birth date or
 * Medicaid ID that differs.
 */
export class ClientIndex {
  #byMedicaidId = new MultiMap();
  #byName = new MultiMap();

  add(client) {
    const { dob, medicaidId } = client;
    if (medicaidId) {
      this.#byMedicaidId.add(toIdKey(medicaidId), client);
    }
    const idKeys = medicaidId ? [ANY] : [ANY, NONE];
    for (const key of combineKeys(client, [ANY, dob ?? NONE], idKeys)) {
      this.#byName.add(key, client);
    }
  }

  /** Returns enough of the best matches to tell none, one and several apart. */
  findMatches(client) {
    const { dob, medicaidId } = client;
    const findByName = dobKey =>
      combineKeys(client, [dobKey], [medicaidId ? NONE : ANY]).flatMap(key =>
        this.#byName.get(key).slice(0, 2),
      );
    const matchesByStrength = [
      this.#byMedicaidId.get(toIdKey(medicaidId)).slice(0, 2),
      ...(dob ? [dob, NONE] : [ANY]).map(findByName),
    ];
    return [...new Set(matchesByStrength.find(matches => matches.length > 0))];
  }
}
