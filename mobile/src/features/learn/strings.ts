import { defineStrings } from '@/services/strings';

export const t = defineStrings('learn', {
  title: 'Learn',
  basics: 'Basics',
  indicators: 'Indicators',
  notAdvice: 'This is general education, not investment or tax advice.',
  missing: 'There is no such article',
  allArticles: 'See all articles',
});
