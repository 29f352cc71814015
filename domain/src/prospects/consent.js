export const CONSENT_CHANNELS = [
  { channel: 'email', consentField: 'consent_email', addressField: 'email' },
  { channel: 'sms', consentField: 'consent_sms', addressField: 'phone' },
  { channel: 'post', consentField: 'consent_post', addressField: 'postal_address' },
];

/** Returns field errors for each consent of `prospect` that has no address to apply to. */
export const findConsentErrors = (prospect) =>
  Object.fromEntries(
    CONSENT_CHANNELS.filter(
      ({ consentField, addressField }) => prospect[consentField] && !prospect[addressField],
    ).map(({ addressField }) => [addressField, 'required_for_consent']),
  );
