import { defineStrings } from '@/services/strings';

export interface Article {
  slug: string;
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

interface ArticleText {
  title: string;
  summary: string;
  /** Each section's text, by its heading, in order. */
  sections: Record<string, string>;
}

export function defineArticle(slug: string, { title, summary, sections }: ArticleText): Article {
  const parts = Object.entries(sections);
  const keyed = parts.flatMap(([heading, text], index) => [
    [`heading${index}`, heading],
    [`text${index}`, text],
  ]);
  const t = defineStrings<string>(`article-${slug}`, { title, summary, ...Object.fromEntries(keyed) });
  return {
    slug,
    title: t('title'),
    summary: t('summary'),
    sections: parts.map((_, index) => ({ heading: t(`heading${index}`), text: t(`text${index}`) })),
  };
}
