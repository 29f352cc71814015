/** Answers a create with 201, or with 200 when it repeats an earlier request. */
export const sendCreateResult = (reply, { record, isCreated }) =>
  reply.code(isCreated ? 201 : 200).send(record);
