import type { GlyphName } from './iconNames';

const SCOPE_ICONS: Record<string, GlyphName> = {
  GK: 'school-outline',
  AB: 'speedometer-outline',
  CV: 'link-outline',
  'vehicle-inspection': 'clipboard-outline',
  'basic-control': 'navigate-outline',
  'space-management': 'resize-outline',
  'hazard-awareness': 'warning-outline',
  'weather-emergencies': 'rainy-outline',
  cargo: 'cube-outline',
  'driver-fitness': 'fitness-outline',
  'air-brake-parts': 'cog-outline',
  'air-brake-use': 'speedometer-outline',
  'driving-combinations': 'git-merge-outline',
  coupling: 'link-outline',
};

/** Returns the icon of a topic or test, or the icon for all topics. */
export function getScopeIcon(scopeId: string): GlyphName {
  return SCOPE_ICONS[scopeId] ?? 'grid-outline';
}
