import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { addOtters, getMarkToggle, getOttersTile } from '../support/roll-call-page';

const DRAG_STEP_COUNT = 16;
const TALL_PHONE = { viewport: { width: 390, height: 1100 } };

const getChildRow = (page, child) => page.getByRole('checkbox', { name: child.name });
const getRowTop = async (page, child) => (await getChildRow(page, child).boundingBox())?.y;

async function fetchRoomIds(camp, session, children) {
  const { campers } = await camp.coordinator.call(allocationRoutes.getAllocations, { sessionId: session.id });
  return children.map((child) => campers.find(({ childId }) => childId === child.id).roomId);
}

function createMousePointer({ mouse }) {
  return {
    press: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

async function createTouchPointer(page) {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (x, y) => sendTouch('touchStart', [{ x, y }]),
    move: (x, y) => sendTouch('touchMove', [{ x, y }]),
    release: () => sendTouch('touchEnd', []),
  };
}

async function dragChild(page, child, target, pointer = createMousePointer(page)) {
  const handleBox = await page.getByTestId(`drag-${child.registrationId}`).boundingBox();
  const targetBox = await target.boundingBox();
  const x = handleBox.x + handleBox.width / 2;
  const [startY, endY] = [handleBox, targetBox].map(({ y, height }) => y + height / 2);
  await pointer.press(x, startY);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await pointer.move(x, startY + ((endY - startY) * step) / DRAG_STEP_COUNT);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.release();
}

async function createFullRoom(camp) {
  const session = await camp.addSession();
  const room = await camp.addRoom(session, { name: 'Birch 1', beds: 4 });
  const [occupant] = await camp.addChildren(4, { session, roomId: room.id });
  return { session, room, occupant, newChild: await camp.addChild({ session }) };
}

test('acceptance check 9: dragging a fifth child into a room of four beds is refused', async ({ camp, openApp }) => {
  const { session, occupant, newChild } = await createFullRoom(camp);
  const page = await openApp(camp.coordinator, '/allocations', TALL_PHONE);
  const initialTop = await getRowTop(page, newChild);

  await dragChild(page, newChild, getChildRow(page, occupant));

  await expect(page.getByTestId('toast')).toContainText('Birch 1 is full: all 4 beds are taken.');
  await expect.poll(() => getRowTop(page, newChild)).toBe(initialTop);
  expect(await fetchRoomIds(camp, session, [newChild])).toEqual([null]);
});

test('dragging a boy into a girl’s room by touch warns, and is allowed', async ({ camp, openApp }) => {
  const session = await camp.addSession();
  const room = await camp.addRoom(session);
  const girl = await camp.addChild({ session, gender: 'female', roomId: room.id });
  const boy = await camp.addChild({ session, gender: 'male' });
  const page = await openApp(camp.coordinator, '/allocations', { ...TALL_PHONE, hasTouch: true });

  await dragChild(page, boy, getChildRow(page, girl), await createTouchPointer(page));

  await expect(page.getByTestId('toast')).toContainText('Birch 1 now has a gender mismatch.');
  expect(await fetchRoomIds(camp, session, [boy])).toEqual([room.id]);
});

test('several children are moved with the keyboard', async ({ camp, openApp }) => {
  const session = await camp.addSession();
  const room = await camp.addRoom(session);
  const children = await camp.addChildren(2, { session });
  const page = await openApp(camp.coordinator, '/allocations');

  for (const child of children) await getChildRow(page, child).press('Space');
  await getButton(page, 'Move 2 to…').press('Enter');
  await getButton(page, /Birch 1/).press('Enter');

  await expect.poll(() => fetchRoomIds(camp, session, children)).toEqual([room.id, room.id]);
});

test('choosing a full room offers a swap, which can be undone', async ({ camp, openApp }) => {
  const { session, room, occupant, newChild } = await createFullRoom(camp);
  const page = await openApp(camp.coordinator, '/allocations');
  await getChildRow(page, newChild).click();
  await getButton(page, 'Move to…').click();
  await getButton(page, /Birch 1/).click();
  await getButton(page, new RegExp(occupant.name)).click();
  await expect.poll(() => fetchRoomIds(camp, session, [newChild, occupant])).toEqual([room.id, null]);

  await getButton(page, 'Undo').click();

  await expect.poll(() => fetchRoomIds(camp, session, [newChild, occupant])).toEqual([null, room.id]);
});

test('rooms are added several at once, and a suggestion fills them', async ({ camp, openApp }) => {
  await camp.addChildren(4, { session: await camp.addSession() });
  const page = await openApp(camp.coordinator, '/allocations');
  await getButton(page, 'Edit rooms').click();
  await expect(page.getByRole('heading', { name: 'Rooms' })).toBeVisible();
  await getButton(page, 'Add rooms').first().click();
  await getField(page, 'Name').fill('Birch');
  await getField(page, 'Beds').fill('2');
  await getField(page, 'How many rooms').fill('2');
  await getButton(page, 'Add 2 rooms').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Suggest').click();
  await getButton(page, 'Place 4 children').click();

  await expect(getVisibleText(page, 'Placed 4 children.')).toBeVisible();
  await expect(getVisibleText(page, 'Full · 2 of 2')).toHaveCount(2);
});

test('deleting a group first names who will be left without one', async ({ camp, openApp }) => {
  const session = await camp.addSession();
  const child = await camp.addChild({ session, groupId: (await camp.addGroup(session)).id });
  const page = await openApp(camp.coordinator, '/groups');
  await getButton(page, /Otters/).click();

  await getButton(page, 'Delete group').click();
  await expect(getVisibleText(page, new RegExp(`^${child.name} will be left without a group`))).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});

test('a child who is moved into a group appears in its open roll call', async ({ camp, openApp }) => {
  const { session, group, children } = await addOtters(camp, 1);
  const newChild = await camp.addChild({ session });
  const page = await openApp(camp.staff, '/today');
  await getOttersTile(page).click();
  await expect(getMarkToggle(page, children[0], 'Present')).toBeVisible();

  await camp.coordinator.call(allocationRoutes.setAllocation, { id: newChild.registrationId, groupId: group.id });

  await expect(getMarkToggle(page, newChild, 'Present')).toBeVisible();
});
