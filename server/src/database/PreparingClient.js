import pg from 'pg';
import { isStalePreparedStatement } from './databaseErrors.js';

// Bounds a connection's memory in PostgreSQL. Any further statement is planned on every call.
export const MAX_PREPARED_STATEMENT_COUNT = 400;

/**
 * A pg client that names each statement, so that PostgreSQL parses it once per
 * connection and can reuse its plan. Planning takes longer than running most of our queries.
 */
export class PreparingClient extends pg.Client {
  #namesByText = new Map();
  #statementCount = 0;

  #getStatementName(text) {
    if (!this.#namesByText.has(text) && this.#statementCount < MAX_PREPARED_STATEMENT_COUNT) {
      this.#statementCount += 1;
      this.#namesByText.set(text, `statement_${this.#statementCount}`);
    }
    return this.#namesByText.get(text);
  }

  async #runPreparedStatement(text, values) {
    try {
      return await super.query({ name: this.#getStatementName(text), text, values });
    } catch (error) {
      if (isStalePreparedStatement(error)) this.#namesByText.clear();
      throw error;
    }
  }

  query(statement, values) {
    // Neither a cursor nor a list of several statements can be prepared.
    const isPreparable = typeof statement === 'string' && !statement.includes(';');
    return isPreparable
      ? this.#runPreparedStatement(statement, values)
      : super.query(statement, values);
  }
}
