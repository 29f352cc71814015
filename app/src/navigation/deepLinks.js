const LINK_PATTERN = /^showlane:\/\/(prospects|bookings)\/([0-9a-f-]{36})(?:[/?]|$)/i;

const ROUTE_BUILDERS = {
  prospects: (prospectId) => ({ name: 'ProspectDetail', params: { prospectId } }),
  bookings: (bookingId) => ({ name: 'BookingDetail', params: { bookingId } }),
};

/** `resource` is "prospects" or "bookings". */
export const buildRecordLink = (resource, id) => `showlane://${resource}/${id}`;

/** Returns the route that `url` opens, or null if it is not a record's link. */
export function parseRecordLink(url) {
  const [, resource, id] = LINK_PATTERN.exec(url?.toLowerCase()) ?? [];
  return resource ? ROUTE_BUILDERS[resource](id) : null;
}
