// Verifies a ledger export without the server. The format is in docs/ledger.md.
// Usage: node verify-ledger.mjs ledger.jsonl [SEQ:HASH]
// Exit status: 0 verified, 1 verification failed, 2 invalid arguments.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

const GENESIS_HASH = '0'.repeat(64);
const PAYLOAD_COLUMNS = [
  'id',
  'type',
  'action',
  'subjectType',
  'subjectId',
  'facilityId',
  'refEventId',
];

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');

const exitWithUsage = (message) => {
  console.error(`${message}\nUsage: node verify-ledger.mjs ledger.jsonl [SEQ:HASH]`);
  process.exit(2);
};

// node:readline also splits on U+2028 and U+2029, which JSON strings may contain.
async function* readLines(path) {
  let remainder = '';
  for await (const chunk of createReadStream(path, 'utf8')) {
    const lines = (remainder + chunk).split('\n');
    remainder = lines.pop();
    yield* lines;
  }
  if (remainder) yield remainder;
}

const listEventErrors = (event, previous) => {
  const { seq, payload, payloadHash, prevHash, createdAt, actorUserId, hash } = event;
  const errors = [];
  if (seq !== previous.seq + 1) errors.push(`expected seq ${previous.seq + 1}`);
  else if (prevHash !== previous.hash) errors.push('prevHash differs from the previous hash');
  if (hash !== computeSha256(prevHash + payloadHash + createdAt + actorUserId)) {
    errors.push('hash does not recompute');
  }
  if (payloadHash !== computeSha256(payload)) return [...errors, 'payloadHash does not recompute'];
  const sealed = JSON.parse(payload);
  const alteredColumns = PAYLOAD_COLUMNS.filter((column) => event[column] !== sealed[column]);
  return [...errors, ...alteredColumns.map((column) => `${column} differs from the payload`)];
};

const verifyLedger = async (path, checkpoint) => {
  let head = { seq: 0, hash: GENESIS_HASH };
  let failureCount = 0;
  const reportFailure = (message) => {
    failureCount += 1;
    console.log(message);
  };

  for await (const line of readLines(path)) {
    try {
      const event = JSON.parse(line);
      listEventErrors(event, head).forEach((error) => reportFailure(`seq ${event.seq}: ${error}`));
      if (event.seq === checkpoint?.seq && event.hash !== checkpoint.hash) {
        reportFailure(`seq ${event.seq}: hash differs from the checkpoint`);
      }
      head = event;
    } catch (error) {
      reportFailure(`after seq ${head.seq}: invalid event (${error.message})`);
    }
  }
  if (checkpoint && head.seq < checkpoint.seq) {
    reportFailure(`the ledger ends at seq ${head.seq}, before checkpoint seq ${checkpoint.seq}`);
  }
  return { head, failureCount };
};

const [path, checkpointText] = process.argv.slice(2);
if (!path) exitWithUsage('The path of the ledger export is required.');
const match = checkpointText?.toLowerCase().match(/^(\d+):([0-9a-f]{64})$/);
if (match === null) exitWithUsage(`Invalid checkpoint "${checkpointText}".`);

const checkpoint = match && { seq: Number(match[1]), hash: match[2] };
const { head, failureCount } = await verifyLedger(path, checkpoint).catch((error) =>
  exitWithUsage(error.message),
);
console.log(failureCount ? `Failures: ${failureCount}` : `Verified up to ${head.seq}:${head.hash}`);
process.exitCode = failureCount ? 1 : 0;
