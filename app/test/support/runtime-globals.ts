// Replaces Node's globals with those of a phone: React Native's own web APIs, and no feature that Hermes lacks.
import setUpDom from 'react-native/src/private/setup/setUpDOM';

const MISSING_FEATURES = [
  [globalThis, ['crypto', 'MessageEvent', 'BroadcastChannel']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

setUpDom();
jest.requireActual('react-native/Libraries/Core/setUpNavigator');
// Expo replaces React Native's URL classes.
const { URL, URLSearchParams } = globalThis;
jest.requireActual('react-native/Libraries/Core/setUpXHR');
Object.assign(globalThis, { URL, URLSearchParams });
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);

for (const [owner, names] of MISSING_FEATURES) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
