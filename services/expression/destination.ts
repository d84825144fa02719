import { DEFAULT_CAMERA } from '../geometry/space/camera';
import type { Plot } from './expression';
import type { Tab, ViewState } from './viewState';

export interface Destination {
  screen: Tab | 'compare' | 'slice' | 'revolve';
  /** What makes that screen show the plot, with a fresh view. */
  view: Partial<ViewState>;
}

export function destinationOf({ expression, compareWith }: Plot): Destination {
  if (compareWith) return { screen: 'compare', view: {} };
  switch (expression.kind) {
    case 'surface3d':
      if (expression.params.plane) return { screen: 'slice', view: {} };
      return { screen: '3d', view: { camera: DEFAULT_CAMERA } };
    case 'explicit2d':
    case 'implicit2d':
      return {
        screen: '2d',
        view: { curveKind: expression.kind, viewport: expression.params.domain },
      };
    case 'revolution':
      return { screen: 'revolve', view: {} };
    case 'complex':
      return { screen: 'complex', view: { complexMode: expression.params.mode } };
    case 'distribution':
      return { screen: 'probability', view: { distributionType: expression.params.dist.type } };
  }
}
