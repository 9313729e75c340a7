/** Returns the first message of each invalid field, as a form shows them. */
export function listFieldErrors(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path[0], message]));
}
