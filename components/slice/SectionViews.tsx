import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGraph } from '@/services/expression/describe';
import { phraseText } from '@/services/formula/typeset/phrase';
import { sectionEquations } from '@/services/geometry/section/equations';
import { type Section, traceWholeSection } from '@/services/geometry/section/traceSection';
import { useDetail, useExpression } from '@/stores/hooks';

import type { SurfaceLayer } from '../scene3d/layers';
import { PlotNotice } from '../ui/PlotNotice';
import { colors } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';
import { Caption } from './Caption';
import { sectionNotice } from './sectionNotice';
import { SectionPlot } from './SectionPlot';
import { SectionScene } from './SectionScene';

interface Props extends Omit<Section, 'plane'> {
  surface: SurfaceLayer;
}

/** One section curve, shown on its surface and laid flat. */
export function SectionViews({ tree, formula, box, surface }: Props): ReactNode {
  const { isWide, isShort } = useLayout();
  const isCramped = useIsCramped();
  const isSideBySide = isWide || (isShort && isCramped);
  const hasRoom = !isShort && !isCramped;

  const [{ kind, source, params }] = useExpression('slice');
  const { type, c, typed } = params.plane;
  const section = useMemo(
    () => ({ tree, formula, box, plane: { type, c } }),
    [tree, formula, box, type, c],
  );
  const surfaceEquation = useMemo(() => ['z = ', tree], [tree]);
  const detail = useDetail();
  const traced = useMemo(() => traceWholeSection(section, detail), [section, detail]);
  const equations = sectionEquations(section, typed);
  const planeText = phraseText(equations.plane);
  const notice = sectionNotice(section, traced);

  return (
    <View style={[styles.pane, isSideBySide && styles.sideBySide]}>
      <View style={styles.pane}>
        {hasRoom && <Caption phrase={surfaceEquation} color={colors.text} />}
        <SectionScene
          description={`${describeGraph(kind, source)} cut by the plane ${planeText}`}
          section={section}
          surface={surface}
          polylines={traced.polylines}
        />
      </View>
      <View style={[styles.pane, isSideBySide ? styles.beside : styles.below]}>
        <Caption testID="section-equation" phrase={equations.curve} color={colors.lime} />
        <SectionPlot
          key={section.plane.type}
          description={`Section at ${planeText}: ${phraseText(equations.curve)}`}
          section={section}
          whole={traced.polylines}
        />
        {notice && <PlotNotice {...notice} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderColor: colors.line },
  sideBySide: { flexDirection: 'row' },
  beside: { borderLeftWidth: 1 },
  below: { flex: 0.85, borderTopWidth: 1 },
});
