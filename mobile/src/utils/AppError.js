/**
 * An expected failure. `code` selects the user's text (`errors.<code>`), `values` fills that
 * text's placeholders, and `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, { values, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}
