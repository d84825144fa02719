import { alongX } from '../../services/geometry/profile';
import type { Revolution } from '../../services/geometry/solid/revolution';
import { compiled } from './formulas';

export function revolutionOf(source, axis, min, max): Revolution {
  return { curve: alongX(compiled(source, 'explicit2d')), axis, interval: { min, max } };
}
