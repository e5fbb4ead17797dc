export default {
  language: 'Language',
  appSection: 'App',
  accountSection: 'Account',
  unsentWork: { one: '1 item has not been sent.', other: '%{count} items have not been sent.' },
  name: {
    missing: 'No name yet',
    edit: 'Edit name',
    label: 'Your name',
    hint: 'Customers never see your name',
  },
  facility: {
    status: 'Status',
    code: 'Code',
    membership: 'Your role',
  },
  edit: {
    title: 'Edit details',
    sealedNotice:
      'The public details were sealed at approval. A change to them is sealed as a correction, with your reason.',
    reason: 'Reason for the change',
    reasonRequired: 'Say why the public details changed',
    saved: 'Changes saved',
  },
  staff: {
    title: 'Staff',
    description: 'Invite or remove colleagues',
    owner: 'Owner',
    member: 'Staff member',
    joinedOn: 'Joined %{date}',
    emptyTitle: 'No staff yet',
    emptyMessage: 'Invite a colleague to share the work from their own phone.',
    remove: 'Remove %{name}',
    removeTitle: 'Remove this colleague?',
    removeMessage: '%{name} loses access at once. The records that they sealed stay unchanged.',
    removeConfirm: 'Remove from staff',
  },
  invite: {
    create: 'Invite staff',
    title: 'Invite code',
    listTitle: 'Unused invite codes',
    validUntil: 'Valid until %{date}',
    instructions:
      'Your colleague signs in with their own email, chooses “I have an invite code” and enters it. One code admits one person.',
    share: 'Share code',
    revoke: 'Cancel this code',
    invitation:
      'Join %{facility} on Gốc Tôm before %{date}. Sign in, choose “I have an invite code” and enter: %{code}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a new email code to sign in again.',
    unsentWarning:
      'Unsent work stays on this phone until you sign in here again with the same email.',
    confirm: 'Sign out now',
  },
  leave: {
    action: 'Leave facility',
    title: 'Leave this facility?',
    message: 'You lose access to its records, and need a new invite code to return.',
    unsentWarning: 'Unsent work cannot be sent after you leave.',
    confirm: 'Leave now',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your email and name are erased for good. Sealed records stay in the ledger, which holds neither.',
    unsentWarning: 'Unsent work is deleted from this phone too.',
    ownerNotice:
      'Your longest-serving colleague becomes the owner. If there is none, nobody can manage this facility again.',
    confirm: 'Delete permanently',
  },
  about: {
    title: 'About Gốc Tôm',
    version: 'Version %{version}',
    description: 'Traces Cà Mau eco-shrimp from the hatchery to the pack.',
    ledgerTitle: 'Changes are evident.',
    ledgerMessage:
      'Verified means that the records are unchanged since sealing. It is not a food safety or organic certificate.',
    privacyTitle: 'Your privacy.',
    privacyMessage:
      'Customers never see your name or email. Locations are stored for facilities and ponds, never for people.',
    licenses: 'Open-source licences',
    creditsTitle: 'Credits and licences',
    credits: {
      coastline: 'Map outline, which is approximate. Public domain.',
      towns: 'Town names and positions, selected from geonames.org. CC BY 4.0.',
      districts: 'The 2019 list of provinces and districts. MIT License.',
      font: 'Typeface by the Be Vietnam Pro Project Authors. SIL Open Font License 1.1.',
      icons: 'Icons by the Lucide contributors. ISC License.',
    },
  },
};
