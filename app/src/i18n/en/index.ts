import accounts from './accounts';
import allocation from './allocation';
import arrivals from './arrivals';
import bands from './bands';
import billing from './billing';
import common from './common';
import emergency from './emergency';
import imports from './imports';
import medical from './medical';
import messages from './messages';
import operations from './operations';
import registration from './registration';
import rollcall from './rollcall';
import schedule from './schedule';
import sessions from './sessions';
import sync from './sync';

export const STRINGS = {
  accounts,
  allocation,
  arrivals,
  bands,
  billing,
  common,
  emergency,
  imports,
  medical,
  messages,
  operations,
  registration,
  rollcall,
  schedule,
  sessions,
  sync,
};
