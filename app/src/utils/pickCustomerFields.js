/** The fields by which an agenda item names its prospect. */
export const pickCustomerFields = (prospect) => ({
  prospect_name: prospect.name,
  prospect_phone: prospect.phone,
  prospect_email: prospect.email,
});
