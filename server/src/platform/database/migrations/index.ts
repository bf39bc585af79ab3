import accounts from './001-accounts';
import sessions from './002-sessions';
import registration from './003-registration';
import platform from './004-platform';
import allocation from './005-allocation';
import billing from './006-billing';
import messages from './007-messages';
import schedule from './008-schedule';
import rollcall from './009-rollcall';
import emergency from './010-emergency';
import bands from './011-bands';
import arrivals from './012-arrivals';
import medical from './013-medical';
import sync from './014-sync';
import imports from './015-imports';

/** Applied in key order. A released migration is never edited: add a new one. */
export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-sessions': sessions,
  '003-registration': registration,
  '004-platform': platform,
  '005-allocation': allocation,
  '006-billing': billing,
  '007-messages': messages,
  '008-schedule': schedule,
  '009-rollcall': rollcall,
  '010-emergency': emergency,
  '011-bands': bands,
  '012-arrivals': arrivals,
  '013-medical': medical,
  '014-sync': sync,
  '015-imports': imports,
};
