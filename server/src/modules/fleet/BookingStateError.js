import { RuleError } from '../../http/errors.js';

export class BookingStateError extends RuleError {
  constructor(booking, operation) {
    super(
      'booking_state_changed',
      `Booking ${booking.id} with state ${booking.state} does not allow ${operation}`,
    );
  }
}
