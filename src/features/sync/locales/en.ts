export const en = {
  title: 'Backup and sync',
  buttonLabel: 'Sync: {{status}}',
  syncNow: 'Sync now',
  status: {
    signedOut: {
      title: 'Only on this phone',
      message: 'Sign in to back up your collection and see it on your other devices.',
    },
    syncing: {
      title: 'Syncing',
      message: 'You can keep using Dexday in the meantime.',
    },
    synced: {
      title: 'Up to date',
      message: 'Your collection is backed up to your account.',
    },
    unreachable: {
      title: 'Needs connection',
      message: 'Your changes are safe on this phone and will sync when the connection is back.',
    },
    otherOwner: {
      title: 'Paused',
      message: 'This collection came from another account.',
    },
    refused: {
      title: 'Partly backed up',
      message: 'Some things are only on this phone. The rest is backed up.',
    },
    failed: {
      title: 'Couldn’t sync',
      message:
        'Dexday will try again by itself. If it keeps happening, check that this phone has free space.',
    },
  },
  pending_one: '{{count, number}} change waiting',
  pending_other: '{{count, number}} changes waiting',
  rejected_one:
    '{{count, number}} creature wasn’t accepted. It may have an invalid value, or your account may be full.',
  rejected_other:
    '{{count, number}} creatures weren’t accepted. They may have invalid values, or your account may be full.',
  refusedScreenshots_one:
    '{{count, number}} screenshot wasn’t uploaded. It may be too large or unreadable, or your account may be full.',
  refusedScreenshots_other:
    '{{count, number}} screenshots weren’t uploaded. They may be too large or unreadable, or your account may be full.',
  changeFailed: 'Couldn’t save that. Free up some space and try again.',
  owner: {
    title: 'Add to this account?',
    message_one:
      'This phone has {{count, number}} creature from another account. It goes to {{email}} only if you add it.',
    message_other:
      'This phone has {{count, number}} creatures from another account. They go to {{email}} only if you add them.',
    warning: 'Removing loses anything the other account hasn’t backed up.',
    transfer: 'Add to this account',
    remove: 'Remove from this phone',
    postpone: 'Not now',
  },
  signOut: {
    message:
      'Keep your collection on this phone, or remove it? What’s backed up stays in your account either way.',
    unsynced_one: '{{count, number}} change hasn’t synced',
    unsynced_other: '{{count, number}} changes haven’t synced',
    unsyncedDetail: 'Removing the collection loses what hasn’t synced.',
    keep: 'Keep it and sign out',
    remove: 'Remove it and sign out',
    removalFailed: 'You’re signed out, but the collection is still on this phone.',
  },
  corrupt: {
    message_one: '{{count, number}} saved creature couldn’t be read',
    message_other: '{{count, number}} saved creatures couldn’t be read',
    detail: 'The rest are safe, and sync restores what’s backed up. Tap to dismiss.',
  },
};
