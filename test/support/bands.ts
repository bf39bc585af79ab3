import { bandsRoutes } from '@bunkbell/core/bands/routes';
import { randomBytes } from 'node:crypto';
import { getButton } from './browser-test';

export function addBand(camp, child) {
  return camp.staff.call(bandsRoutes.createBand, {
    id: randomBytes(7).toString('hex'),
    childId: child.id,
    locked: true,
  });
}

/** `label` is a child's full name, or one of the dev tray's unassigned tags, such as "Blank". */
export function tapSimulatedBand(page, label) {
  return getButton(page, `Simulate: ${label}`).click();
}
