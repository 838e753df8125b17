import type { ScreenTable } from '@/constants/routes';
import { ArticleScreen } from './ArticleScreen';
import { LearnScreen } from './LearnScreen';

export const learnScreens = { Learn: () => LearnScreen, Article: () => ArticleScreen } satisfies ScreenTable;
