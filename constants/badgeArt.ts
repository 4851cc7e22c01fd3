import type { GlyphName } from './iconNames';
import type { Palette } from './palette';

/** Outlines on a 100 by 100 canvas, after US road signs. */
export const BADGE_SHAPES = {
  circle: 'M50 6a44 44 0 1 0 .01 0Z',
  diamond: 'M44 5a9 9 0 0 1 12 0l39 39a9 9 0 0 1 0 12L56 95a9 9 0 0 1-12 0L5 56a9 9 0 0 1 0-12Z',
  octagon: 'M32 6h36l26 26v36L68 94H32L6 68V32Z',
  interstate: 'M19 6q16 7 31-1q15 8 31 1q13 16 11 38q-3 38-42 52Q11 82 8 44Q6 22 19 6Z',
  pentagon: 'M50 4l43 34v48a8 8 0 0 1-8 8H15a8 8 0 0 1-8-8V38Z',
  plate: 'M24 5h52a12 12 0 0 1 12 12v66a12 12 0 0 1-12 12H24a12 12 0 0 1-12-12V17A12 12 0 0 1 24 5Z',
  hexagon: 'M50 3l41 23v48L50 97L9 74V26Z',
} as const;

export type BadgeArt = { shape: keyof typeof BADGE_SHAPES; fill: keyof Palette; icon: GlyphName; mark: string };

/** By badge id. A family shares its shape and colour; the icon and mark are the badge's own. */
export const BADGE_ART: Record<string, BadgeArt> = {
  'first-set': { shape: 'plate', fill: 'rightFill', icon: 'flag', mark: '1' },
  'questions-50': { shape: 'interstate', fill: 'accentFill', icon: 'navigate', mark: '50' },
  'questions-150': { shape: 'interstate', fill: 'accentFill', icon: 'trail-sign', mark: '150' },
  'questions-300': { shape: 'interstate', fill: 'accentFill', icon: 'map', mark: '300' },
  'questions-450': { shape: 'interstate', fill: 'accentFill', icon: 'earth', mark: '450' },
  'mastered-GK': { shape: 'pentagon', fill: 'violetFill', icon: 'school', mark: 'GK' },
  'mastered-AB': { shape: 'pentagon', fill: 'violetFill', icon: 'speedometer', mark: 'AB' },
  'mastered-CV': { shape: 'pentagon', fill: 'violetFill', icon: 'link', mark: 'CV' },
  'streak-3': { shape: 'diamond', fill: 'amberFill', icon: 'flame', mark: '3' },
  'streak-7': { shape: 'diamond', fill: 'amberFill', icon: 'calendar', mark: '7' },
  'streak-14': { shape: 'diamond', fill: 'amberFill', icon: 'pulse', mark: '14' },
  'streak-30': { shape: 'diamond', fill: 'amberFill', icon: 'moon', mark: '30' },
  'exams-1': { shape: 'circle', fill: 'rightFill', icon: 'checkmark-done', mark: '1' },
  'exams-3': { shape: 'circle', fill: 'rightFill', icon: 'medal', mark: '3' },
  'all-tests': { shape: 'circle', fill: 'rightFill', icon: 'key', mark: 'A' },
  'perfect-exam': { shape: 'circle', fill: 'rightFill', icon: 'trophy', mark: '50' },
  'cards-100': { shape: 'hexagon', fill: 'tealFill', icon: 'flash', mark: '100' },
  'cards-500': { shape: 'hexagon', fill: 'tealFill', icon: 'heart', mark: '500' },
  'all-cards': { shape: 'hexagon', fill: 'tealFill', icon: 'layers', mark: '140' },
  'xp-1000': { shape: 'octagon', fill: 'roseFill', icon: 'cube', mark: '1K' },
  'xp-5000': { shape: 'octagon', fill: 'roseFill', icon: 'barbell', mark: '5K' },
};
