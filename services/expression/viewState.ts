import * as v from 'valibot';

import { DEFAULT_CAMERA } from '../geometry/space/camera';
import { DEFAULT_VIEWPORT, MAX_ZOOM, MIN_ZOOM } from '../geometry/limits';
import { finiteNumber, numberBetween, ViewportSchema } from './common';
import { COMPLEX_MODES } from './complex';
import { DISTRIBUTION_TYPES } from './distribution';

export const TABS = ['3d', '2d', 'complex', 'probability', 'gallery', 'favorites'] as const;

export const ViewStateSchema = v.object({
  activeTab: v.picklist(TABS),
  camera: v.object({
    yaw: finiteNumber,
    pitch: numberBetween(-Math.PI / 2, Math.PI / 2),
    zoom: numberBetween(MIN_ZOOM, MAX_ZOOM),
  }),
  viewport: ViewportSchema,
  curveKind: v.picklist(['explicit2d', 'implicit2d']),
  complexMode: v.picklist(COMPLEX_MODES),
  distributionType: v.picklist(DISTRIBUTION_TYPES),
  angleUnit: v.picklist(['radians', 'degrees']),
  /** Arguments in (−π, π] or in [0, 2π). */
  argumentRange: v.picklist(['signed', 'positive']),
});

export type Tab = (typeof TABS)[number];
export type ViewState = v.InferOutput<typeof ViewStateSchema>;

export const DEFAULT_VIEW_STATE: ViewState = {
  activeTab: '3d',
  camera: DEFAULT_CAMERA,
  viewport: DEFAULT_VIEWPORT,
  curveKind: 'explicit2d',
  complexMode: 'arithmetic',
  distributionType: 'binomial',
  angleUnit: 'radians',
  argumentRange: 'signed',
};
