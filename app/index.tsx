import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useViewSetting } from '@/stores/hooks';

export default function LastTabRoute(): ReactNode {
  const [activeTab] = useViewSetting('activeTab');
  return <Redirect href={`/${activeTab}`} />;
}
