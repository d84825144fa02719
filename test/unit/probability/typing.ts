import type { Distribution } from '@/services/expression/distribution';
import { DEFAULT_WORKSPACE } from '@/services/expression/workspace';
import { type FieldName, withField } from '@/services/probability/fields';

/** The distribution that typing in these fields leaves. It is binomial if they include n or p. */
export function typedIn(fields: Partial<Record<FieldName, unknown>>) {
  const type = 'n' in fields || 'p' in fields ? 'binomial' : 'normal';
  return Object.entries(fields).reduce<Distribution>(
    (dist, [name, text]) => withField(dist, name as FieldName, String(text ?? '')),
    DEFAULT_WORKSPACE[type].params.dist,
  );
}
