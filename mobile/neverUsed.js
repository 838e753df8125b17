// Parts of libraries that the app never calls, but that Metro would keep. A production bundle has an empty module for each.
const NEVER_USED = [
  // `Sortable.Flex`. The watchlist editor is a `Sortable.Grid`.
  /react-native-sortables\/.*\/(components\/SortableFlex\.|providers\/flex\/)/,
  // SVG filters, which only its index and its XML reader import.
  /react-native-svg\/.*\/(elements\/filters\/|fabric\/(Fe[A-Z]|Filter))/,
  // `FAB.Group`.
  /react-native-paper\/.*\/FAB\/FABGroup\./,
  // `Animated.FlatList` and `Animated.SectionList`. Long lists are FlashLists.
  /react-native(-web)?\/.*\/Animated\/components\/Animated(Flat|Section)List\./,
  // Routes.tsx hides every header, and each screen draws its own.
  /@react-navigation\/elements\/.*\/Header\/Header\./,
  // Every language but English, which zod loads by itself. It only saves reading them.
  /zod\/v4\/locales\/index\./,
  // Called only under `__DEV__`.
  /react-native-reanimated\/.*\/workletsVersion\./,
];

const isNeverUsed = (file) => NEVER_USED.some((pattern) => pattern.test(file.replaceAll('\\', '/')));

module.exports = { isNeverUsed };
