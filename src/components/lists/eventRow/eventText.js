import { formatFieldValue } from '../../../domain/fieldFormat';
import { formatQuantity } from '../../../domain/handovers';
import { joinDetails } from '../../../utils/text';
import { hasValue } from '../../../utils/values';

const SEED_KINDS = ['seed_batch', 'farm_cycle'];

export const getEventTitle = ({ action, kind, isOutsideLedger }, t) => {
  if (isOutsideLedger) return t(`sync.operations.${action}`);
  return action === 'commit' && kind
    ? t(`common.kinds.${kind}`)
    : t(`common.eventActions.${action}`);
};

export const getEventSubtitle = ({ counterpartName, pondName, code, salinityPpt }, translation) =>
  joinDetails(
    counterpartName ?? pondName ?? code,
    hasValue(salinityPpt) && formatFieldValue('salinityPpt', salinityPpt, translation),
  );

export const getEventAmount = ({ kind, amount }, locale) =>
  amount ? formatQuantity(SEED_KINDS.includes(kind) ? 'seed' : 'lot', amount, locale) : undefined;
