export const REMINDER_MINUTES = 15;
