import * as z from 'zod';

/** Names variables and never quotes their values, which may be secret. */
class SettingsError extends Error {
  constructor(readonly faults: string[]) {
    super(['Douz cannot start with these settings:', ...faults].join('\n  '));
  }
}

function variableAt(path: readonly PropertyKey[]): string {
  return path
    .filter(part => typeof part === 'string')
    .join('_')
    .replace(/[A-Z]/g, '_$&')
    .toUpperCase();
}

/** An optional group is absent only if none of its variables is set. */
function gather(
  schema: unknown,
  env: NodeJS.ProcessEnv,
  path: string[],
): unknown {
  const group = schema instanceof z.ZodOptional ? schema.unwrap() : schema;
  if (!(group instanceof z.ZodObject)) {
    return env[variableAt(path)]?.trim() || undefined;
  }
  const fields = Object.entries(group.shape).map(([name, field]) => [
    name,
    gather(field, env, [...path, name]),
  ]);
  const isAbsent =
    group !== schema && fields.every(([, value]) => value === undefined);
  return isAbsent ? undefined : Object.fromEntries(fields);
}

function wordsFor(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) {
    return 'is not set';
  }
  return issue.code === 'invalid_value'
    ? `must be one of ${issue.values.join(', ')}`
    : undefined;
}

export function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(gather(schema, env, []), {error: wordsFor});
  if (!result.success) {
    const faults = result.error.issues.map(
      ({path, message}) => `${variableAt(path)} ${message}`,
    );
    throw new SettingsError([...new Set(faults)]);
  }
  return result.data;
}
