export default {
  flags: {
    title: 'Flags',
    kind: 'Kind of flag',
    explanation: 'Values worth a closer look. A flag blocks nothing and changes no badge.',
    emptyTitle: 'Nothing is flagged',
    noMatchTitle: 'No flags of this kind',
    emptyMessage: 'A sealed record appears here when its values are unusual.',
    kinds: {
      pond_yield: {
        name: 'Pond yield',
        title: 'Harvested %{value} kg/ha',
        message: '%{label} is above the threshold of %{threshold} kg/ha in 12 months.',
      },
      processing_yield: {
        name: 'Processing yield',
        title: 'Processing yield of %{value}%',
        message: 'The yield of %{label} is above the threshold of %{threshold}%.',
      },
      trip_temperature: {
        name: 'Temperature',
        title: 'Carried at %{value} °C',
        message: 'Lot %{label} travelled above the threshold of %{threshold} °C.',
      },
      shortfall: {
        name: 'Shortfall',
        title: 'Arrived %{value}% short',
        message: 'The shortfall of %{label} is above the threshold of %{threshold}%.',
      },
      test_result_reversed: {
        name: 'Test result',
        title: 'Failed test changed to passed',
        message: 'The hatchery corrected the result of batch %{label}.',
      },
    },
  },
  forward: {
    sections: {
      product_lot: 'Product lots',
      buyer_lot: 'Buyer lots',
      harvest_lot: 'Harvests',
      farm_cycle: 'Stockings',
    },
    holder: 'At %{name}',
    inStock: '%{weight} in stock',
    dispatchedTo: 'Dispatched to',
    memberScope: 'This shows your facility’s own records and released products.',
    emptyTitle: 'Nothing made from it yet',
    emptyMessage: 'Lots and products appear here as they are sealed.',
    noDispatches: 'No dispatch recorded',
  },
  totals: {
    productCount: 'Product lots',
    lotCount: 'Raw shrimp lots',
    cycleCount: 'Stockings',
    facilityCount: 'Facilities',
    stockKg: 'Still in stock',
    dispatchedKg: 'Dispatched',
  },
  recall: {
    title: 'Issue a recall?',
    message:
      'This record and everything made from it can no longer be moved or used. Holders and customers will see your reason.',
    preview: 'The recall reaches',
    previewFailed: 'Could not load what it reaches.',
    confirm: 'Recall and seal',
    done: 'The recall is sealed',
  },
  recalls: {
    title: 'Recalls',
    active: { name: 'Active', emptyTitle: 'No active recalls' },
    lifted: { name: 'Lifted', emptyTitle: 'No lifted recalls' },
    inspectorHint: 'To issue a recall, open a batch or lot in Records and choose Recall.',
    memberHint: 'A recall appears here when it reaches your records or stock.',
    viewAffected: 'Affected lots',
    liftedOn: 'Lifted on %{date}.',
  },
  lift: {
    label: 'Lift recall',
    title: 'Lift this recall?',
    message:
      'The stock can move again and customers no longer see the warning, unless another recall reaches it.',
    confirm: 'Lift and seal',
    done: 'The recall is lifted',
  },
  dispatch: {
    title: 'Record a dispatch',
    notice:
      'Only your plant and inspectors see dispatches. In a recall, they show which buyers to contact.',
    confirm: 'Seal dispatch',
    done: 'The dispatch is sealed',
  },
  export: {
    format: 'File format',
    formats: {
      xlsx: {
        title: 'Spreadsheet (XLSX)',
        description: 'One sortable row per sealed event, from hatchery to pack',
      },
      epcis: {
        title: 'GS1 EPCIS 2.0',
        description: 'JSON-LD for an importer’s traceability system',
      },
    },
    privacyTitle: 'Public values only.',
    privacyMessage:
      'The files hold no staff names, vehicle plates, private notes, dispatches or exact farm pins.',
    disclaimer:
      'An export is a copy of sealed records. It is not a certificate or proof of legal compliance.',
    share: 'Share file',
  },
  balance: {
    title: 'Mass balance',
    period: 'Period',
    presets: {
      last30Days: '30 days',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      last12Months: '12 months',
      custom: 'Choose dates',
    },
    apply: 'Show this period',
    materials: { seed: 'Seed', raw_shrimp: 'Raw shrimp', product: 'Finished product' },
    terms: {
      opening: 'Opening stock',
      received: 'Received',
      produced: 'Produced',
      used: 'Used',
      sent: 'Sent',
      lost: 'Lost',
      closing: 'Closing stock',
    },
    empty: 'No stock and no movement in this period.',
    equation: 'Opening + received + produced − used − sent − lost = closing.',
    explanation:
      'Lost covers handover shortfalls, sorting and processing loss, and written-off seed. A handover counts once accepted. More shrimp on site than the closing stock means that some has no sealed origin.',
    share: 'Share spreadsheet',
  },
  audit: {
    title: 'Ledger audit',
    open: 'Open the audit',
    homeWarning: {
      one: 'The last ledger audit found 1 problem.',
      other: 'The last ledger audit found %{count} problems.',
    },
    latest: 'The server’s last audit',
    passed: 'Nothing changed since sealing',
    failed: { one: '1 problem found', other: '%{count} problems found' },
    counts: {
      eventCount: 'Events checked',
      recordCount: 'Records checked',
      photoCount: 'Photos checked',
    },
    failures: 'Problems',
    firstFailures: { one: 'The first problem', other: 'The first %{count} problems' },
    reasons: {
      record_altered: 'The stored record differs from its seal.',
      link_broken: 'This event does not link to the one before it.',
      photo_altered: 'A photo file was replaced after sealing.',
      photo_missing: 'A sealed photo file is missing.',
    },
    noRunTitle: 'No audit has run yet.',
    noRunMessage: 'The server checks every event, link, record and photo once a day.',
    repeatTitle: 'Check it yourself',
    repeatMessage:
      'Download the ledger and give it, with a checkpoint that you shared earlier, to anyone you trust. They can verify every hash and link without this server. The file holds private business data.',
    download: 'Download ledger',
  },
  checkpoint: {
    title: 'This phone’s checkpoint',
    explanation:
      'This phone keeps the ledger’s latest seal, and moves on only while the server still has it. Share it now and then to keep a copy elsewhere.',
    comparing: 'Comparing with the server…',
    matches: 'The server agrees with this phone.',
    notCompared: 'Not compared with the server.',
    conflictTitle: 'The server disagrees with this phone’s checkpoint.',
    conflicts: {
      differs:
        'This event now has another hash, so the ledger was rewritten. Share the checkpoint as evidence and contact the operator.',
      missing:
        'This event is no longer in the ledger. Share the checkpoint as evidence and contact the operator.',
    },
    shareMessage: 'Gốc Tôm ledger checkpoint, saved %{time}',
    replace: {
      label: 'Start a new checkpoint',
      title: 'Replace the checkpoint?',
      message:
        'The old checkpoint is your evidence, and this erases it from the phone. Share it first, and go on only once the operator has explained the difference.',
      confirm: 'Replace checkpoint',
    },
  },
};
