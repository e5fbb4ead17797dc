export default {
  notRefreshed: 'Could not update.',
  listIncomplete: 'The rest of the list did not load.',
  seal: {
    title: 'Check before sealing',
    message: 'Once sealed, this cannot be changed or removed.',
  },
  agency: {
    pending: {
      title: 'Waiting for the operator',
      message:
        'Give this code to the operator of Gốc Tôm. You can inspect as soon as they approve your agency.',
    },
    suspended: {
      title: 'Your agency is suspended',
      message:
        'You cannot inspect until the operator of Gốc Tôm reinstates it. Quote this code when you contact them.',
    },
    code: 'Agency code',
    share: 'Share code',
    shareMessage: 'Please approve %{name} on Gốc Tôm. Agency code: %{code}',
  },
  pending: {
    title: 'Waiting for approval',
    emptyTitle: 'All reviewed',
    empty: 'No facility is waiting for approval.',
  },
  lots: {
    search: 'Lot code, product or facility',
    kind: 'Kind of record',
    noMatch: 'Try another code, name or kind. You can type without accents.',
    empty: 'Records appear here as soon as they are sealed. Drafts stay private.',
  },
  review: {
    position: 'Exact pin',
    pendingHint:
      'Check the name, code, address and pin against the registration before you approve.',
    oversight: 'Inspect',
    records: 'Sealed records',
    history: 'Sealed decisions',
  },
  decisions: {
    approve: {
      label: 'Approve',
      title: 'Approve this facility?',
      message:
        '%{name} will be able to seal records and hand over, and customers will find it in Search.',
      confirm: 'Approve and seal',
      done: 'The approval is sealed',
    },
    reinstate: {
      label: 'Reinstate',
      title: 'Reinstate this facility?',
      message:
        '%{name} will be able to seal records and hand over again. The suspension stays in its history.',
      confirm: 'Reinstate and seal',
      done: 'The facility is reinstated',
    },
    suspend: {
      label: 'Suspend',
      title: 'Suspend this facility?',
      message:
        '%{name} will not be able to seal, send or accept anything, and its staff will see your reason. No lot is recalled.',
      confirm: 'Suspend and seal',
      done: 'The suspension is sealed',
    },
    note: {
      label: 'Add note',
      title: 'Note on this facility',
      message:
        'The note is sealed in the history of %{name} and cannot be changed. Customers cannot read it.',
      confirm: 'Seal note',
      done: 'The note is sealed',
    },
  },
  note: {
    title: 'Inspection note',
    notice: 'The note is sealed in this record’s history. Customers cannot read it.',
    confirm: 'Seal note',
    done: 'The note is sealed',
  },
  certificate: {
    title: 'Record a certificate',
    notice:
      'Certificates are public. A product shows a scheme only if every source farm held it on its harvest date, so name the scheme the same way each time. To correct, end or extend a certificate, record its scheme and number again with the whole validity period.',
    confirm: 'Seal certificate',
    done: 'The certificate is sealed',
  },
};
