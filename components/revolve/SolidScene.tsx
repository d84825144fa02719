import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Remnant } from '@/services/geometry/coverage';
import type { Solid } from '@/services/geometry/solid/shapeSolid';
import { EMPTY_BOX, SOLID_CAMERA } from '@/services/geometry/solid/solidBox';
import { formatNumber } from '@/services/numbers/format';

import { undefinedNotice } from '../domain/undefinedNotice';
import type { Layer } from '../scene3d/layers';
import { Scene3D } from '../scene3d/Scene3D';
import { type Notice, PlotNotice } from '../ui/PlotNotice';
import { colors, TOUCH_TARGET } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

interface Props {
  description: string;
  solid: Solid | null;
  /** What is left of a curve that is nearly all gaps. */
  remnant: Remnant | null;
}

function layersOf(
  { mesh, rims, region, strips, curve, axisLine }: Solid,
  inkScale: number,
): Layer[] {
  return [
    { type: 'sheet', corners: region, color: colors.lime, opacity: 0.45 },
    { type: 'solid', mesh },
    { type: 'lines', lines: strips, color: colors.lime, width: inkScale },
    { type: 'lines', lines: rims, color: colors.text, width: 0.6 * inkScale, glows: true },
    { type: 'lines', lines: [axisLine], color: colors.amber, width: 1.5 * inkScale, glows: true },
    { type: 'lines', lines: curve, color: colors.lime, width: 2.5 * inkScale, glows: true },
  ];
}

function noticeOf({ heights }: Solid, remnant: Remnant | null): Notice | null {
  if (remnant) return undefinedNotice(remnant, null);
  const cuts = heights.clipped.map((side) => `y = ${formatNumber(heights[side])}`);
  return cuts.length > 0 ? { message: `Curve clipped at ${cuts.join(' and ')}` } : null;
}

/** The solid as glass, with the region that sweeps it inside. */
export const SolidScene = memo(function SolidScene({
  description,
  solid,
  remnant,
}: Props): ReactNode {
  const { inkScale } = useLayout();
  const [camera, setCamera] = useState(SOLID_CAMERA);
  const layers = useMemo(() => (solid ? layersOf(solid, inkScale) : []), [solid, inkScale]);
  const notice = solid && noticeOf(solid, remnant);
  return (
    <>
      <View style={[styles.scene, notice && styles.aboveNotice]}>
        <Scene3D
          description={solid ? description : 'Empty graph'}
          box={solid?.box ?? EMPTY_BOX}
          layers={layers}
          camera={camera}
          homeCamera={SOLID_CAMERA}
          onCameraChange={setCamera}
        />
      </View>
      {notice && <PlotNotice {...notice} />}
    </>
  );
});

const styles = StyleSheet.create({
  scene: { flex: 1 },
  aboveNotice: { marginBottom: TOUCH_TARGET },
});
