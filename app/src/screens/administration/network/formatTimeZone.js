/** "New York, America" for "America/New_York". */
export const formatTimeZone = (timeZone) =>
  timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
