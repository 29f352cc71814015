/** A row's name is null when that person has moved out of the reader's scope. */
export const canOpenRow = (row) => row.name !== null;
