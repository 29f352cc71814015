/** Converts a stored amount to an input's text: "14950" for "14950.00", and "" for null. */
export const toAmountText = (amount) => amount?.replace(/\.00$/, '') ?? '';
