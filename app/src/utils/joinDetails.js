/** Joins the parts that are present into one line: "Terra · Walk-in". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
