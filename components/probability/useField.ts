import { useStore } from 'zustand';

import type { DistributionType } from '@/services/expression/distribution';
import { type FieldName, readField, withField } from '@/services/probability/fields';
import { useStores, useViewSetting } from '@/stores/hooks';
import type { Edit } from '@/stores/workspaceStore';

export interface Field {
  typed: string;
  /** The last good reading of the text. Null for an open end. */
  value: number | null;
  error: string | null;
  onChange(text: string): void;
}

type ByField<Value> = Partial<Record<FieldName, Value>>;
type Fields = ByField<number | null> & { typed: ByField<string> };

/** Records new text for a field of the chosen distribution. */
export function useSetField(): (name: FieldName, text: string) => void {
  const { workspace } = useStores();
  const [type] = useViewSetting('distributionType');
  return (name, text) => {
    const { data, edit } = workspace.getState();
    const dist = withField(data[type].params.dist, name, text);
    edit(type, { params: { dist } } as Edit<DistributionType>);
  };
}

/** One field of the chosen distribution. Its caller renders only when that field changes. */
export function useField(name: FieldName): Field {
  const { workspace } = useStores();
  const [type] = useViewSetting('distributionType');
  const fieldsIn = ({ data } = workspace.getState()): Fields => data[type].params.dist;
  const typed = useStore(workspace, (state) => fieldsIn(state).typed[name] ?? '');
  const value = useStore(workspace, (state) => fieldsIn(state)[name] ?? null);
  const setField = useSetField();
  const onChange = (text: string): void => setField(name, text);
  return { typed, value, error: readField(name, typed).error, onChange };
}
