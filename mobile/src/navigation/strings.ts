import { defineStrings } from '@/services/strings';

export const t = defineStrings('navigation', {
  app: 'Stock Research',
  pageTitle: '{{title}} · Stock Research',
  tabs: 'Sections',
  Research: 'Research',
  Portfolio: 'Portfolio',
  Analytics: 'Analytics',
  Tracker: 'Tracker',
  More: 'More',
  newBuild: 'A new version of the app is ready.',
  reload: 'Reload',
  notLoaded: 'This part of the app did not load',
  notLoadedHelp: 'Check the connection to the server. Your records are unchanged.',
});
