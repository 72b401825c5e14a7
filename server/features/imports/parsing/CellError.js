/** A cell that can't be read safely. `code` names a text in `imports.problems`. */
export class CellError extends Error {
  constructor(code, params) {
    super(`Unreadable cell: ${code}`);
    this.code = code;
    this.params = params;
  }
}
