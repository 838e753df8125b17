// A screen's modules load as it first renders, which on a busy machine outlasts the default second.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
