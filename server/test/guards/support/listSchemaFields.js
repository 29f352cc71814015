import { z } from 'zod';

function listNestedFields(jsonSchema, path) {
  // A nullable field is a union whose first member is the field itself.
  if (jsonSchema.anyOf) return listNestedFields(jsonSchema.anyOf[0], path);

  const { type, format, minimum, maximum, items, properties = {} } = jsonSchema;
  const declaredValues = type === 'integer' ? [minimum, maximum] : jsonSchema.enum;
  const children = items ? [[0, items]] : Object.entries(properties);
  return [
    { path, kind: format ?? [type].flat()[0], declaredValues },
    ...children.flatMap(([key, child]) => listNestedFields(child, [...path, key])),
  ];
}

/**
 * Lists every field of a zod `schema`, at any depth, as `{ path, kind, declaredValues }`. `kind` is
 * its JSON Schema format or type, and `declaredValues` an enum's members or an integer's bounds.
 */
export function listSchemaFields(schema) {
  if (!schema) return [];
  const fields = listNestedFields(z.toJSONSchema(schema, { io: 'input' }), []);
  return fields.filter(({ path }) => path.length > 0);
}
