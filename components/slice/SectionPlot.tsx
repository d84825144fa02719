import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { limitsAround } from '@/services/geometry/limitsAround';
import { axesWithin, faceOf, sectionViewport } from '@/services/geometry/section/planes';
import { type Section, traceSection } from '@/services/geometry/section/traceSection';
import type { Polyline, Viewport } from '@/services/geometry/types';

import { Curve } from '../plot2d/Curve';
import { Plot2D } from '../plot2d/Plot2D';
import { ResetViewButton } from '../plot2d/ResetViewButton';
import { usePlotView } from '../plot2d/usePlotView';
import { colors } from '../ui/theme';
import { DomainOutline } from './DomainOutline';

interface Props {
  description: string;
  section: Section;
  /** All of the section, as traced for a view that has not been moved. */
  whole: Polyline[];
}

/** The section laid flat, in a window that only a gesture moves. */
export const SectionPlot = memo(function SectionPlot(props: Props): ReactNode {
  const { description, section, whole } = props;
  const { box } = section;
  const { type } = section.plane;
  const { home, axes } = useMemo(() => {
    const [across, up] = axesWithin(box, type).map(({ name }) => name);
    return { home: sectionViewport(box, type), axes: { across, up } };
  }, [box, type]);
  const [moved, setMoved] = useState<Viewport | null>(null);
  const view = usePlotView(moved ?? home, setMoved);
  const { frame } = view;
  const isAway = moved !== null || view.isMoving;
  const polylines = useMemo(
    () => (frame && isAway ? traceSection(section, frame).polylines : whole),
    [section, frame, isAway, whole],
  );

  return (
    <View style={styles.plot}>
      <Plot2D
        view={view}
        description={description}
        axes={axes}
        ink={polylines}
        limits={limitsAround(home)}
      >
        {frame && type === 'z' && <DomainOutline bounds={faceOf(box, type)} frame={frame} />}
        {frame && (
          <Curve testID="curve-a" polylines={polylines} frame={frame} color={colors.lime} />
        )}
      </Plot2D>
      {moved && <ResetViewButton onPress={() => setMoved(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { flex: 1 },
});
