import { pageQuerySchema, searchTextField } from '../validation/fields.js';

export const fleetCustomerListQuerySchema = pageQuerySchema.extend({
  search_text: searchTextField.default(''),
});
