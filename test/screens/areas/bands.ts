import { tapSimulatedBand } from '../../support/bands';
import { getButton, getVisibleText } from '../../support/browser-test';

function writeBand(name, childName, tagLabel, expectedText) {
  async function prepare(page) {
    await getButton(page, new RegExp(`^${childName}`)).click();
    if (tagLabel) await tapSimulatedBand(page, tagLabel);
    await getVisibleText(page, expectedText).waitFor();
  }
  return { name, login: 'staff', path: '/bands', prepare };
}

export default [
  { name: 'list', login: 'staff', path: '/bands' },
  writeBand('refused', 'Kit Lawson', 'Zara Okafor', 'Locked – cannot rewrite'),
  writeBand('replace', 'Aiko Tanaka', null, 'Aiko already has a band'),
  { name: 'print', login: 'staff', path: '/bands', prepare: (page) => getButton(page, 'Print QR bands').click() },
  {
    name: 'scan',
    login: 'staff',
    path: '/going-home',
    async prepare(page) {
      await getButton(page, 'Scan band').click();
      await tapSimulatedBand(page, 'Blank');
    },
  },
];
