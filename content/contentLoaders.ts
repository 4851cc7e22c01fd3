import type { ContentLoaders } from '../study/lessons';

export const contentLoaders: ContentLoaders = {
  loadBankContent: async () => (await import('./bankContent')).bankContent,
  loadLessons: async () => (await import('./lessonContent')).lessonContent,
};
