import type { ComponentType } from 'react';

import { useAppContext } from '../hooks/useAppContext';
import { useResource } from '../hooks/useResource';
import { ContentFailureScreen } from '../screens/ContentFailureScreen';
import type * as DeferredScreens from '../screens/deferredScreens';
import { LoadingScreen } from '../screens/LoadingScreen';
import { createLazyResource } from '../utils/lazyResource';

export const deferredScreensResource = createLazyResource(() => import('../screens/deferredScreens'));

/**
 * Returns a component that renders screen `name` once its code and the lessons have loaded.
 * React.lazy would show its fallback for at least 300 ms even when the code is already there.
 */
export function deferScreen(name: keyof typeof DeferredScreens): ComponentType {
  return function DeferredScreen(screenProps) {
    const screens = useResource(deferredScreensResource);
    const lessons = useResource(useAppContext().lessonsResource);

    if (screens.status === 'failed') return <ContentFailureScreen onRetry={screens.load} />;
    if (lessons.status === 'failed') return <ContentFailureScreen onRetry={lessons.load} />;
    if (!screens.value || !lessons.value) return <LoadingScreen />;
    const Screen = screens.value[name] as ComponentType;
    return <Screen {...screenProps} />;
  };
}
