export default {
  title: 'Unsent work',
  offline: 'Offline',
  lastUpdated: 'Last updated: %{time}',
  waiting: { one: '%{count} waiting', other: '%{count} waiting' },
  refused: { one: '%{count} to fix', other: '%{count} to fix' },
  allSent: 'Everything is sent',
  allSentMessage: 'Nothing is waiting on this phone.',
  offlineNotice:
    'No connection. Your work stays on this phone and is sent when the signal returns.',
  storageBadge: 'Storage error',
  storageNotice:
    'The drafts and unsent work on this phone could not be read. Nothing has been deleted.',
  waitsFor: 'Waits for: %{name}',
  sendNow: 'Send now',
  openDraft: 'Open draft',
  discard: 'Discard',
  operations: { pond: 'Pond details', archive: 'Archived draft' },
};
