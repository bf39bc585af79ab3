// Browsers have no secure store. The server's CSP keeps foreign scripts away from local storage.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
