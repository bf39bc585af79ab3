// Run this after `npm run export:phones`.
import assert from 'node:assert/strict';
import { findDevOnlyTexts } from '../support/dev-only-texts';

for (const platform of ['ios', 'android']) {
  const foundTexts = findDevOnlyTexts(`app/dist/phones/_expo/static/js/${platform}`);
  assert.deepEqual(foundTexts, [], `The ${platform} bundle contains dev-only texts: ${foundTexts.join(', ')}`);
}
