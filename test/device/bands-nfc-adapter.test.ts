import { writeTag } from '@bunkbell/core/bands/write-tag';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createNfcAdapter } from '../../app/src/device/nfc/nfc-adapter';
import { createNfcPhone, IOS_ERRORS } from '../support/nfc-phone';

const CHILD_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_CHILD_ID = '22222222-2222-4222-8222-222222222222';
const NTAG213_BYTES = 144;
const FLAG_READER_NO_PLATFORM_SOUNDS = 0x100;
let phone, port;

const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

function usePlatform(platform) {
  beforeEach(() => {
    vi.useFakeTimers();
    phone = createNfcPhone(platform);
    port = createNfcAdapter(phone.library, platform);
  });
  afterEach(() => vi.useRealTimers());
}

function encodeText(text) {
  const { Ndef } = phone.library;
  return Ndef.encodeMessage([Ndef.textRecord(text)]);
}

function createTag({ text, ...fields } = {}) {
  return {
    uid: '04A224B2C35E80',
    isFormatted: true,
    isReadOnly: false,
    writeCount: 0,
    bytes: text && encodeText(text),
    ...fields,
  };
}

async function tapTag(tag) {
  await advanceTime();
  phone.detectTag(tag);
  await advanceTime();
}

function startWrite() {
  const write = { controller: new AbortController(), savedActions: [] };
  const request = { childId: CHILD_ID, onStep() {}, saveChange: async (action) => write.savedActions.push(action) };
  port
    .connectTag({
      prompt: 'Hold a band',
      signal: write.controller.signal,
      describeError: (error) => `Failed: ${error.failure}`,
      onTag: (tag) => writeTag(tag, request),
    })
    .then(
      () => (write.outcome = 'done'),
      (error) => (write.outcome = error.failure ?? error),
    );
  return write;
}

async function runWrite(tag) {
  const write = startWrite();
  await tapTag(tag);
  await advanceTime(6000);
  return write;
}

function startScan() {
  const scan = { controller: new AbortController(), readings: [], hasEnded: false };
  const onTag = async (reading) => `Band ${scan.readings.push(reading)}`;
  port.scanTags({ prompt: 'Hold a band', signal: scan.controller.signal, onTag }).then(() => (scan.hasEnded = true));
  return scan;
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  usePlatform(platform);

  test('a blank tag ends up locked, holding the child’s id and nothing else', async () => {
    const tag = createTag();

    expect(await runWrite(tag)).toMatchObject({ outcome: 'done', savedActions: ['written', 'locked'] });
    expect(tag).toMatchObject({ isReadOnly: true, bytes: encodeText(CHILD_ID) });
    expect(tag.bytes.length).toBeLessThan(NTAG213_BYTES);
  });

  test('a tag that comes with its maker’s web address is overwritten', async () => {
    const { Ndef } = phone.library;

    const write = await runWrite(createTag({ bytes: Ndef.encodeMessage([Ndef.uriRecord('https://example.org')]) }));

    expect(write.outcome).toBe('done');
  });

  test.each([
    ['locked', 'is read-only and holds another child’s id', { text: OTHER_CHILD_ID, isReadOnly: true }],
    ['assigned', 'holds the id of a child unknown to the phone', { text: OTHER_CHILD_ID }],
    ['connectionLost', 'cannot be read, so may belong to someone', { text: OTHER_CHILD_ID, fault: 'losesRead' }],
    ['connectionLost', 'moves away during the write', { fault: 'losesWrite' }],
  ])('the outcome is %s, with nothing changed, for a tag that %s', async (outcome, _name, fields) => {
    const tag = createTag(fields);

    expect(await runWrite(tag)).toMatchObject({ outcome, savedActions: [] });
    expect(tag.writeCount).toBe(0);
  });

  test('a read-back that does not match leaves the tag unlocked and unlinked', async () => {
    const tag = createTag({ fault: 'corruptsWrite' });

    expect(await runWrite(tag)).toMatchObject({ outcome: 'readBackMismatch', savedActions: [] });
    expect(tag.isReadOnly).toBe(false);
  });

  test.each(['lockThrows', 'lockHasNoEffect', 'lockHangs'])(
    '%s gives "written, not locked" within 6 s',
    async (fault) => {
      expect(await runWrite(createTag({ fault }))).toMatchObject({ outcome: 'lockFailed', savedActions: ['written'] });
    },
  );

  test('a failed lock is retried without writing again', async () => {
    const tag = createTag({ fault: 'lockThrows' });
    await runWrite(tag);
    tag.fault = undefined;

    await runWrite(tag);

    expect(tag).toMatchObject({ isReadOnly: true, writeCount: 1 });
  });

  test('a lock that succeeded unreported is recorded at the next tap', async () => {
    const write = await runWrite(createTag({ text: CHILD_ID, isReadOnly: true }));

    expect(write.savedActions).toContain('locked');
  });

  test.each([undefined, 'losesWrite'])('the reader is released after a write with fault %s', async (fault) => {
    await runWrite(createTag({ fault }));

    expect(phone.isIdle()).toBe(true);
  });

  test('a tag tapped just after Cancel is not written', async () => {
    const tag = createTag();
    const write = startWrite();
    await advanceTime();

    write.controller.abort();
    await tapTag(tag);

    expect([write.outcome, tag.writeCount]).toEqual(['cancelled', 0]);
  });

  test('a write that starts while the last is being cancelled waits its turn', async () => {
    const firstWrite = startWrite();
    await advanceTime();
    firstWrite.controller.abort();
    const secondWrite = startWrite();

    await advanceTime(1000);
    await tapTag(createTag());

    expect(secondWrite.outcome).toBe('done');
  });

  test('a scan reads one tag after another, blank ones included', async () => {
    const scan = startScan();

    await tapTag(createTag({ text: CHILD_ID }));
    await tapTag(createTag({ uid: '04ffeeddccbbaa' }));

    expect(scan.readings).toMatchObject([
      { uid: '04A224B2C35E80', text: CHILD_ID },
      { uid: '04FFEEDDCCBBAA', text: null },
    ]);
  });

  test('an aborted scan releases the reader', async () => {
    const scan = startScan();
    await tapTag(createTag());

    scan.controller.abort();
    await advanceTime(1000);

    expect([scan.hasEnded, phone.isIdle()]).toEqual([true, true]);
  });
});

describe('only on ios', () => {
  usePlatform('ios');

  test('a refused write closes the sheet with its error, not with a tick', async () => {
    await runWrite(createTag({ isReadOnly: true }));

    expect(phone.sheetErrorMessage).toBe('Failed: locked');
  });

  test.each(['userCancel', 'timeout'])('a write whose sheet closes with %s is cancelled', async (errorName) => {
    const write = startWrite();
    await advanceTime();

    phone.closeSheet(IOS_ERRORS[errorName]);
    await advanceTime();

    expect(write.outcome).toBe('cancelled');
  });

  test('an unformatted tag is unsupported', async () => {
    expect((await runWrite(createTag({ isFormatted: false }))).outcome).toBe('unsupportedTag');
  });

  test('the sheet shows the result of each scan', async () => {
    startScan();

    await tapTag(createTag({ text: CHILD_ID }));

    expect(phone.sheet.alertMessage).toBe('Band 1');
  });

  test.each(['timeout', 'systemBusy'])('a scan reopens a sheet that closes with %s', async (errorName) => {
    const scan = startScan();
    await advanceTime();

    phone.closeSheet(IOS_ERRORS[errorName]);
    await advanceTime(500);
    await tapTag(createTag({ text: CHILD_ID }));

    expect(scan.readings).toHaveLength(1);
  });

  test('a scan skips a failed read, so that it is not taken for an unknown band', async () => {
    const scan = startScan();

    await tapTag(createTag({ text: CHILD_ID, fault: 'losesRead' }));
    await tapTag(createTag({ text: CHILD_ID }));

    expect(scan.readings).toMatchObject([{ text: CHILD_ID }]);
  });

  test('a scan ends when the user closes the sheet', async () => {
    const scan = startScan();
    await tapTag(createTag());

    phone.closeSheet(IOS_ERRORS.userCancel);
    await advanceTime();

    expect(scan.hasEnded).toBe(true);
  });
});

describe('only on android', () => {
  usePlatform('android');

  test('a tag that does not connect is a lost connection', async () => {
    expect((await runWrite(createTag({ fault: 'failsToConnect' }))).outcome).toBe('connectionLost');
  });

  test('an unformatted tag is formatted at the first tap, and written at the second', async () => {
    const tag = createTag({ isFormatted: false });

    expect([(await runWrite(tag)).outcome, (await runWrite(tag)).outcome]).toEqual(['formatted', 'done']);
  });

  test('a scan turns the system’s own sounds off', async () => {
    startScan();
    await advanceTime();

    expect(phone.readerModeFlags & FLAG_READER_NO_PLATFORM_SOUNDS).not.toBe(0);
  });

  test('switching NFC in the quick settings is reported', () => {
    const listener = vi.fn();
    port.setStateListener(listener);

    phone.emitEvent('NfcManagerStateChanged', { state: 'off' });

    expect(listener).toHaveBeenCalledOnce();
  });
});
