export const DEFAULT_FILTERS = { q: '', status: null, kind: null, sort: 'newest' };

export const SORT_ORDERS = ['newest', 'oldest'];

const SEALED_STATUSES_BY_ROLE = {
  hatchery: ['sealed', 'handed_over', 'closed'],
  farm: ['sealed', 'growing', 'harvested', 'in_transit', 'received', 'handed_over', 'processed'],
  transport: ['received', 'sealed', 'in_transit', 'arrived', 'processed'],
  plant: ['received', 'sealed', 'released', 'processed'],
};

export const listStatusFilters = (role) => ['draft', ...SEALED_STATUSES_BY_ROLE[role], 'archived'];

export const hasActiveFilter = ({ q, status, kind }) => Boolean(q || status || kind);
