import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { phraseText } from '@/services/formula/typeset/phrase';
import { sectionEquations } from '@/services/geometry/section/equations';
import { type Section, traceWholeSection } from '@/services/geometry/section/traceSection';
import { useDetail } from '@/stores/hooks';

import type { SurfaceLayer } from '../scene3d/layers';
import { PlotNotice } from '../ui/PlotNotice';
import { colors } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';
import { Caption } from './Caption';
import { sectionNotice } from './sectionNotice';
import { SectionPlot } from './SectionPlot';
import { SectionScene } from './SectionScene';

interface Props {
  /** Of the surface. */
  description: string;
  section: Section;
  typedC: string;
  surface: SurfaceLayer;
}

/** One section curve, shown on its surface and laid flat. */
export function SectionViews({ description, section, typedC, surface }: Props): ReactNode {
  const { isWide, isShort } = useLayout();
  const isCramped = useIsCramped();
  const isSideBySide = isWide || (isShort && isCramped);
  const hasRoom = !isShort && !isCramped;
  const detail = useDetail();
  const traced = useMemo(() => traceWholeSection(section, detail), [section, detail]);
  const equations = sectionEquations(section, typedC);
  const planeText = phraseText(equations.plane);
  const notice = sectionNotice(section, traced);

  return (
    <View style={[styles.pane, isSideBySide && styles.sideBySide]}>
      <View style={styles.pane}>
        {hasRoom && <Caption phrase={equations.surface} color={colors.text} />}
        <SectionScene
          description={`${description} cut by the plane ${planeText}`}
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
