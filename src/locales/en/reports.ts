export const reports = {
  title: 'Reports',
  create: 'New report',
  chooseSite: 'Which site?',
  draft: 'Draft',
  superseded: 'Superseded',
  number: 'No. {{number}}',
  revision: 'Rev. {{revision, number}}',
  language: 'Language of the PDF',
  showOlder: 'Show older ones',
  unreadable: 'This PDF cannot be shown here. It may be damaged or protected by a password.',
  filters: {
    all: 'All',
    draft: 'Drafts',
    published: 'Published',
    received: 'Received',
    saved: 'On this phone',
  },
  empty: {
    title: 'No reports here',
    author: 'Save a study or finish an inspection, then turn it into a report.',
    reader: 'Reports appear here when a professional shares them with you.',
    saved: 'To read a report without a connection, open its menu and choose “Keep on this phone”.',
  },
  builder: {
    title: 'Report builder',
    planRequired: 'Reports are part of the professional plans.',
    source: 'Study or inspection',
    noSource: 'This site has no study or finished inspection yet. Start one from its page.',
    sourceMissing:
      'This study or inspection was deleted or has not synced yet. You can choose another.',
    revisionHint:
      'This creates a new revision of report {{number}}. The current one stays valid until you publish it.',
    conclusion: 'Conclusion',
    conclusionHint:
      'Your advice to the customer, printed under the verdict. What you type is not translated.',
    unusedPhotos: 'Not in the report. Tap a photo to include it.',
    missingPhotosHint:
      'Publishing waits for every photo. If one is lost, continue without it: the PDF lists an inspection’s missing photos.',
    excludeMissingPhotos: 'Stop waiting',
    preview: 'Save and preview',
  },
  detail: {
    title: 'Report',
    superseded: 'A newer revision replaces this report.',
    supersededUnshared: 'A newer revision replaces this report. Ask its issuer for it.',
    openNext: 'Open the next revision',
    openPrevious: 'Open the previous revision',
    revise: 'Edit as a new revision',
    save: 'Keep on this phone',
    saved: 'This report now opens without a connection.',
    unsave: 'Stop keeping on this phone',
    shareVerification: 'Share the verification link',
    deleteMessage:
      'Its conclusion and its choice of photos will be deleted. The study or inspection remains.',
  },
  publication: {
    start: 'Publish',
    title: 'Publish this report',
    explanation:
      'It is numbered and issued in your name. After that, only a new revision can change it.',
    confirm: 'Confirm and publish',
    done: 'Report published',
  },
  recipients: {
    title: 'Recipients',
    hint: 'Only you and the people you tick can open it in Fulmara. New recipients are told by e-mail.',
    empty:
      'There is nobody to choose yet. Invite your customer from the site’s Team tab, or send them the published PDF with Share.',
    saved: 'Recipients saved',
    roles: {
      admin: 'Company admin',
      customer: 'Customer',
      professional: 'Professional',
      viewer: 'Viewer',
    },
  },
  documents: {
    title: 'Other documents',
    attach: 'Attach a PDF',
    hint: 'Attach an old report, a plan or a certificate. Everyone on this site can read it.',
    empty: 'Nobody has attached a document to this site.',
    tooLarge: 'This file is larger than the limit of {{limit}}.',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage: 'The document will be deleted for everyone on this site.',
    unsyncedSite: 'Documents are available once this site has synced.',
  },
  logbook: {
    title: 'Site logbook',
    fileName: 'logbook',
    summary: 'The site’s history in one PDF',
    explanation:
      'One PDF for an insurer or an auditor, with the site’s installations, inspections, defects, repairs and nearby lightning.',
    from: 'From',
    to: 'To',
    invertedPeriod: 'This date is before the start of the period.',
    open: 'Create the PDF',
  },
} as const;
