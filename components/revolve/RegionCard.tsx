import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { limitsAround } from '@/services/geometry/limitsAround';
import type { Revolution } from '@/services/geometry/solid/revolution';
import type { FlatRegion } from '@/services/geometry/solid/shapeSolid';
import type { Frame, Polyline, Viewport } from '@/services/geometry/types';

import { Curve } from '../plot2d/Curve';
import { GlowPath } from '../plot2d/GlowPath';
import { pathData } from '../plot2d/pathData';
import { Plot2D } from '../plot2d/Plot2D';
import { usePlotView } from '../plot2d/usePlotView';
import { Card } from '../ui/Card';
import { colors } from '../ui/theme';

interface Props {
  region: FlatRegion;
  axis: Revolution['axis'];
}

function axisIn({ bounds }: Frame, axis: Props['axis']): Polyline {
  return axis === 'x' ? [bounds.xMin, 0, bounds.xMax, 0] : [0, bounds.yMin, 0, bounds.yMax];
}

/** The region as a textbook sketches it, for screens with room to spare. */
export const RegionCard = memo(function RegionCard({ region, axis }: Props): ReactNode {
  const [moved, setMoved] = useState<{ region: FlatRegion; viewport: Viewport }>();
  const view = usePlotView(
    moved?.region === region ? moved.viewport : region.viewport,
    (viewport) => setMoved({ region, viewport }),
  );
  const { frame } = view;
  return (
    <Card title={`The region that turns about the ${axis}-axis`} style={styles.card}>
      <View style={styles.plot}>
        <Plot2D
          view={view}
          description="Region between the curve and the x-axis"
          ink={region.curve}
          limits={limitsAround(region.viewport)}
        >
          {frame && (
            <>
              <Path d={pathData(region.outlines, frame)} fill={colors.lime} fillOpacity={0.22} />
              <GlowPath
                d={pathData([axisIn(frame, axis)], frame)}
                color={colors.amber}
                width={1.5}
              />
              <Curve testID="curve-a" polylines={region.curve} frame={frame} color={colors.lime} />
            </>
          )}
        </Plot2D>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { backgroundColor: colors.background },
  plot: { height: 300 },
});
