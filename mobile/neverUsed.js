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
  /react-native-reanimated\/.*\/component\/FlatList\./,
  // React Native's lists and its modal, which only its index imports. Sheets and dialogs are overlays.
  /react-native\/Libraries\/(Lists\/|Modal\/Modal\.)/,
  // Routes.tsx hides every header, and each screen draws its own.
  /@react-navigation\/elements\/.*\/Header\/Header\./,
  // Every language but English, which zod loads by itself.
  /zod\/v4\/locales\/index\./,
  // `z.compile`, `z.serialize`, `z.deserialize` and `z.fromJSONSchema`.
  /zod\/v4\/\w+\/(compile|serialize|deserialize|from-json-schema)\./,
  // Every kind of id but v4.
  /uuid\/dist\/.*\/v[13567]\w*\./,
  // Ready-made entering and exiting animations, such as `FadeIn`, and transitions between screens.
  /react-native-reanimated\/.*\/(defaultAnimations\/|EntryExitTransition\.|screenTransition\/)/,
  // Its own buttons, lists and drawer. The app takes gestures and `ReanimatedSwipeable` from it.
  /react-native-gesture-handler\/.*\/components\/(Pressable\/|touchables\/|(Swipeable|DrawerLayout|GestureButtons|GestureComponents|Text)\.)/,
  // Called only under `__DEV__`.
  /react-native-reanimated\/.*\/workletsVersion\./,
];

const isNeverUsed = (file) => NEVER_USED.some((pattern) => pattern.test(file.replaceAll('\\', '/')));

module.exports = { isNeverUsed };
