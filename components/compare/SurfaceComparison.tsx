import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_CAMERA } from '@/services/geometry/space/camera';
import type { Bounds } from '@/services/geometry/types';
import { useExpression, useViewSetting } from '@/stores/hooks';

import { DomainButton } from '../domain/DomainButton';
import { SurfaceDomainSheet } from '../domain/SurfaceDomainSheet';
import { ActionBar, ActionButton } from '../ui/ActionBar';
import { Card } from '../ui/Card';
import { space } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { CompareLayout } from './CompareLayout';
import { Legend } from './Legend';
import { SurfacePair } from './SurfacePair';
import type { Sides } from './useSide';

interface Props {
  sides: Sides;
  domain: Bounds;
  resolution: number;
}

export function SurfaceComparison({ sides, ...settings }: Props): ReactNode {
  const [, edit] = useExpression('compareA');
  const setDomain = useCallback((domain: Bounds) => edit({ params: { domain } }), [edit]);
  const isCramped = useIsCramped();
  // It starts from the tab's camera, and leaves that as it was.
  const [tabCamera] = useViewSetting('camera');
  const [camera, setCamera] = useState(tabCamera);

  return (
    <CompareLayout
      sides={sides}
      plot={
        <SurfacePair
          {...settings}
          sides={sides}
          camera={camera}
          onCameraChange={setCamera}
          onDomainChange={setDomain}
        />
      }
      below={
        <>
          {!isCramped && (
            <Card style={styles.card}>
              <Legend sides={sides} />
            </Card>
          )}
          <ActionBar>
            <DomainButton
              sheet={(onClose) => (
                <SurfaceDomainSheet
                  {...settings}
                  onApply={(params) => edit({ params })}
                  onClose={onClose}
                />
              )}
            />
            <ActionButton
              icon="restore"
              label="Reset view"
              onPress={() => setCamera(DEFAULT_CAMERA)}
            />
          </ActionBar>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
});
