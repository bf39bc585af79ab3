import { buildSync } from 'esbuild';
import { createRequire } from 'node:module';

// The library's own JavaScript runs here. Only its native module is replaced, by a model of its Swift and Java source.
const [{ text: LIBRARY_SOURCE }] = buildSync({
  entryPoints: [createRequire(import.meta.url).resolve('react-native-nfc-manager')],
  bundle: true,
  format: 'cjs',
  external: ['react-native'],
  write: false,
}).outputFiles;

export const IOS_ERRORS = {
  connectionLost: 'NFCError:100',
  userCancel: 'NFCError:200',
  timeout: 'NFCError:201',
  systemBusy: 'NFCError:203',
  zeroLengthMessage: 'NFCError:403',
};
const ANDROID_TAG_LOST = 'android.nfc.TagLostException';
const FLAG_READER_NFC_A = 0x1;

function storeBytes(tag, bytes) {
  tag.writeCount += 1;
  tag.bytes = tag.fault === 'corruptsWrite' ? bytes.with(-1, 0x21) : bytes;
}

function createIosModule(phone) {
  const withTag =
    (run) =>
    (...parameters) =>
      phone.sheet?.tag ? run(phone.sheet.tag, ...parameters) : parameters.at(-1)('No ndef available');

  function invalidateSession(errorMessage, callback) {
    if (!phone.sheet) return callback('Not even registered');
    phone.sheetErrorMessage = errorMessage;
    phone.closeSheet(IOS_ERRORS.userCancel);
    callback();
  }

  phone.closeSheet = (error) => {
    const { callback } = phone.sheet;
    phone.sheet = null;
    callback?.(error);
  };
  phone.detectTag = (tag) => {
    const callback = phone.sheet?.callback;
    if (!callback) return;
    Object.assign(phone.sheet, { tag, callback: null });
    callback(null, 'Ndef');
  };
  phone.isIdle = () => !phone.sheet;

  return {
    requestTechnology(_technologies, { alertMessage }, callback) {
      if (phone.sheet) return callback('Duplicated registration');
      phone.sheet = { alertMessage, callback };
    },
    restartTechnologyRequest(callback) {
      if (!phone.sheet) return callback('No active registration');
      Object.assign(phone.sheet, { tag: null, callback });
    },
    setAlertMessage(alertMessage, callback) {
      if (!phone.sheet) return callback('Not even registered');
      phone.sheet.alertMessage = alertMessage;
      callback();
    },
    cancelTechnologyRequest: (callback) => invalidateSession(undefined, callback),
    invalidateSessionWithError: invalidateSession,
    getTag: withTag((tag, _readsNdef, callback) => callback(null, { id: tag.uid })),
    queryNdefStatus: withTag((tag, callback) => {
      const formattedStatus = tag.isReadOnly ? 3 : 2;
      callback(null, { status: tag.isFormatted ? formattedStatus : 1, capacity: 137 });
    }),
    getNdefMessage: withTag((tag, callback) => {
      if (tag.fault === 'losesRead') return callback(IOS_ERRORS.connectionLost);
      if (!tag.bytes) return callback(IOS_ERRORS.zeroLengthMessage);
      callback(null, { ndefMessage: phone.decodeRecords(tag.bytes) });
    }),
    writeNdefMessage: withTag((tag, bytes, _options, callback) => {
      if (tag.fault === 'losesWrite') return callback(IOS_ERRORS.connectionLost);
      callback(null, storeBytes(tag, bytes));
    }),
    makeReadOnly: withTag((tag, callback) => {
      if (tag.fault === 'lockThrows') return callback(IOS_ERRORS.connectionLost);
      if (tag.fault === 'lockHangs') return;
      tag.isReadOnly = tag.fault !== 'lockHasNoEffect';
      callback();
    }),
  };
}

function createAndroidModule(phone) {
  let request = null;
  let isBlocked = false;
  const describeTag = (tag) => ({ id: tag.uid, ndefMessage: tag.bytes && phone.decodeRecords(tag.bytes) });

  phone.detectTag = (tag) => {
    if (!(phone.readerModeFlags & FLAG_READER_NFC_A)) return;
    phone.emitEvent('NfcManagerDiscoverTag', describeTag(tag));
    const callback = request?.callback;
    if (!callback) return;
    const technology = tag.isFormatted ? 'Ndef' : 'NdefFormatable';
    const isConnected = tag.fault !== 'failsToConnect' && request.technologies.includes(technology);
    // `discoveredTag` is what Android caches at the moment of the tap.
    request = { tag, discoveredTag: { ...tag }, readableBytes: tag.bytes };
    callback(null, isConnected ? technology : null);
  };
  phone.isIdle = () => !request && phone.readerModeFlags === undefined;

  const methods = {
    hasTagEventRegistration: (callback) => callback(null, phone.readerModeFlags !== undefined),
    registerTagEvent({ isReaderModeEnabled, readerModeFlags }, callback) {
      phone.readerModeFlags = isReaderModeEnabled ? readerModeFlags : 0;
      callback();
    },
    unregisterTagEvent(callback) {
      phone.readerModeFlags = undefined;
      callback();
    },
    requestTechnology(technologies, _options, callback) {
      if (request) return callback('You can only issue one request at a time');
      request = { technologies, callback };
    },
    cancelTechnologyRequest(callback) {
      request?.callback?.('cancelled');
      request = null;
      callback();
    },
    getTag: (_readsNdef, callback) => callback(null, describeTag(request.discoveredTag)),
    queryNdefStatus: (callback) => callback(null, { isWritable: !request.discoveredTag.isReadOnly, maxSize: 137 }),
    getNdefMessage(callback) {
      if (request.tag.fault === 'losesRead') return callback(ANDROID_TAG_LOST);
      callback(null, { ndefMessage: request.readableBytes ? phone.decodeRecords(request.readableBytes) : [] });
    },
    writeNdefMessage(bytes, { reconnectAfterWrite }, callback) {
      if (request.tag.fault === 'losesWrite') return callback(ANDROID_TAG_LOST);
      storeBytes(request.tag, bytes);
      request.readableBytes = reconnectAfterWrite ? request.tag.bytes : bytes;
      callback();
    },
    formatNdef(bytes, { readOnly }, callback) {
      Object.assign(request.tag, { bytes, isFormatted: true, isReadOnly: readOnly });
      callback();
    },
    makeReadOnly(callback) {
      const { tag } = request;
      if (tag.fault === 'lockThrows') return callback(ANDROID_TAG_LOST);
      isBlocked = tag.fault === 'lockHangs';
      if (isBlocked) return;
      tag.isReadOnly = tag.fault !== 'lockHasNoEffect';
      callback(null, tag.isReadOnly);
    },
  };
  // The Java methods are synchronized, so one that hangs blocks all later ones.
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, (...parameters) => isBlocked || method(...parameters)]),
  );
}

/** A phone that runs react-native-nfc-manager as `phone.library`. */
export function createNfcPhone(platform) {
  const listeners = {};
  const phone = {
    emitEvent: (name, payload) => listeners[name]?.(payload),
    // Both platforms report a record's type as bytes.
    decodeRecords: (bytes) =>
      phone.library.Ndef.decodeMessage(bytes).map((record) => ({ ...record, type: [...Buffer.from(record.type)] })),
  };
  const reactNative = {
    Platform: { OS: platform },
    NativeModules: { NfcManager: platform === 'ios' ? createIosModule(phone) : createAndroidModule(phone) },
    NativeEventEmitter: class {
      addListener(name, listener) {
        listeners[name] = listener;
      }
    },
  };
  const libraryModule = { exports: {} };
  new Function('module', 'exports', 'require', LIBRARY_SOURCE)(libraryModule, libraryModule.exports, () => reactNative);
  phone.library = libraryModule.exports;
  return phone;
}
