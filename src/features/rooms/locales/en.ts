export const en = {
  unknownBoss: 'Raid boss',
  signedOut: 'Sign in to host or join remote raids. You’ll come right back here.',
  disconnected: 'The timers keep running. This updates as soon as you’re back online.',
  none: {
    title: 'You’re not in a queue or room',
    message: 'Pick a boss to join its queue or host a room.',
  },
  actions: {
    host: 'Host room',
    join: 'Join queue',
    openQueue: 'Back to your queue',
    openRoom: 'Back to your room',
    rejoin: 'Join the queue again',
    hostAgain: 'Host another room',
    back: 'Back to raids',
  },
  profile: {
    title: 'Trainer profile',
    heading: 'You in the game',
    notSet: 'Your name and code for raid rooms',
    name: 'Trainer name',
    nameHint: 'Exactly as in the game, so that hosts can find you.',
    nameError: 'Enter your name from the game: up to {{max}} letters and digits.',
    code: 'Trainer code',
    codeHint: '12 digits. In the game: Friends, then Add Friend.',
    codeError: 'Enter the 12 digits of your trainer code.',
    privacy:
      'Only your host or your guests see your code. It’s saved on this phone, and our server deletes it when you leave.',
    saved: 'Trainer profile saved',
  },
  entry: {
    hostHint: 'Host from the raid’s location',
    room: 'Your room',
    capacity: 'Room size',
    capacityHint: 'The game sends 5 invites at a time, and more after a short wait.',
    guestCount_one: 'You and {{count}} guest',
    guestCount_other: 'You and {{count}} guests',
    autoAdmit: 'Admit automatically',
    autoAdmitHint: 'Turn off to approve each trainer before they see your code.',
    open: 'Open room',
  },
  queue: {
    title: 'Raid queue',
    status: 'You’re #{{position}} in line for {{boss}}',
    position: 'Your place in line',
    number: '#{{position}}',
    about: 'About {{duration}}',
    noEstimate: 'No wait estimate yet',
    priority: 'Plus priority',
    order: 'Dexday Plus members go first, then whoever has waited longest.',
    leave: 'Leave queue',
  },
  background: {
    notified: {
      title: 'You can switch to the game',
      message:
        'Dexday keeps checking and notifies you of a match. If your phone stops it, you keep your place and are matched when you come back.',
    },
    denied: {
      title: 'Notifications are off',
      message:
        'Without them, Dexday only checks while it’s open. You keep your place until the timer ends and are matched when you come back.',
    },
    suspended: {
      title: 'Keep Dexday open to be matched',
      message:
        'iOS pauses Dexday while you’re in the game, so it can’t tell you about a match. You keep your place until the timer ends and are matched when you come back.',
    },
    enable: 'Turn on notifications',
  },
  countdown: {
    expiry: 'left to match',
    ready: 'to get ready',
    start: 'left to start',
    close: 'until it closes',
  },
  room: {
    title: 'Raid room',
    size: '{{memberCount}} of {{capacity}} trainers',
    hostCode: 'Host’s trainer code',
    copyCode: 'Copy the host’s code',
    codeCopied: 'Copied. Paste it in the game’s Add Friend.',
    guestNames: 'Guests’ names',
    copyNames: 'Copy the guests’ names',
    namesCopied: 'Copied. Paste them in the game’s friend search.',
    ready: 'I’m ready',
    joined: 'I’ve joined the raid',
    leave: 'Leave',
    start: 'Start raid',
    close: 'Close',
  },
  steps: {
    addHost: 'Add host',
    getReady: 'Get ready',
    acceptInvite: 'Accept invite',
    gather: 'Find guests',
    addGuests: 'Add guests',
    invite: 'Send invites',
  },
  phases: {
    pending: {
      title: 'Room found for {{boss}}',
      hint: 'Waiting for the host to admit you. Then you’ll see their code.',
    },
    preparing: {
      title: 'You’re in a room for {{boss}}',
      hint: 'Add the host as a friend in the game, then come back and tap I’m ready.',
    },
    ready: {
      title: 'You’re ready for {{boss}}',
      hint: 'Wait in the game. The host’s invite appears there when the raid starts.',
    },
    invited: {
      title: 'Your {{boss}} raid has started',
      hint: 'The host is sending invites. Open the game and accept yours.',
    },
    gathering: {
      title: 'You’re hosting {{boss}}',
      hint: 'Guests arrive from the queue. Accept their friend requests in the game.',
    },
    admitting: {
      title: 'Someone wants to join {{boss}}',
      hint: 'Admit each trainer to share your code with them.',
    },
    guestsReady: {
      title: 'Your guests are ready for {{boss}}',
      hint: 'Everyone is ready. Accept their friend requests, then start.',
    },
    inviting: {
      title: 'Your {{boss}} raid has started',
      hint: 'Enter the lobby in the game, paste the names in the friend search and invite them.',
    },
  },
  reminder: {
    title: '30 seconds to get ready',
    body: 'Open Dexday and tap I’m ready to keep your spot.',
  },
  members: {
    title: 'Trainers',
    freeSlots_one: '{{count}} spot open',
    freeSlots_other: '{{count}} spots open',
    host: 'Host',
    you: 'You',
    offered: 'Joining',
    pending: 'Waiting',
    preparing: 'Adding host',
    ready: 'Ready',
    admit: 'Admit',
    admitName: 'Admit {{name}}',
    removeName: 'Remove {{name}}',
  },
  prep: {
    title: 'Your prep',
    separator: ', ',
    heal: 'Heal {{names}}',
    healCounters: 'Heal your best counters',
    party_one: 'Put your pick in a party',
    party_other: 'Put your {{count}} picks in a party',
    partyOfCounters: 'Put them in a party',
    mega: 'Have {{name}} active',
    particles: 'Have enough Max Particles',
    remotePass: 'Have a Remote Raid Pass',
    raidPass: 'Have a Raid Pass',
    noPicks: 'Add creatures to My Collection to see your own picks here.',
  },
  confirm: {
    queue: {
      title: 'Leave the queue?',
      message: 'You’ll lose your place in line.',
    },
    leave: {
      title: 'Leave this room?',
      message: 'Your spot goes to the next trainer in line.',
      action: 'Leave room',
    },
    close: {
      title: 'Close this room?',
      message: 'Your guests go back to their place in the queue.',
      action: 'Close room',
    },
    finish: {
      title: 'Sent all the invites?',
      message: 'Closing deletes everyone’s names and codes from this room.',
      action: 'Close room',
    },
    start: {
      title: 'Not everyone is ready',
      message:
        'Guests who haven’t added you can’t get an invite. Anyone still joining goes back to the queue.',
      action: 'Start anyway',
    },
    remove: {
      title: 'Remove {{name}}?',
      message: 'They won’t be matched with this room again.',
      action: 'Remove',
    },
  },
  requeued: {
    match_missed: 'A room came up while you were away. You kept your place in line.',
    host_left: 'Your last host left, so you got your place in line back.',
    host_timeout: 'Your last host didn’t start in time, so you got your place in line back.',
    already_started: 'A raid started before you got in. You kept your place in line.',
    removed: 'A host didn’t admit you. You kept your place in line.',
  },
  ended: {
    expired: {
      title: 'No room this time',
      message: 'Your ticket expired before a host was free.',
    },
    left: {
      title: 'You left',
      message: 'Your trainer code has been deleted from our server.',
    },
    not_ready: {
      title: 'Time ran out',
      message: 'You didn’t tap I’m ready in time, so your spot went to the next trainer.',
    },
    removed: {
      title: 'The host removed you',
      message: 'Join the queue again to get another room.',
    },
    boss_unavailable: {
      title: 'This boss has left raids',
      message: 'Its queue and rooms are closed. Pick another boss.',
    },
    raid_finished: {
      title: 'Room closed',
      message: 'The raid started and the room is done. Everyone’s codes have been deleted.',
    },
    host_left: {
      title: 'Room closed',
      message: 'Any guests went back to their place in the queue.',
    },
    host_timeout: {
      title: 'Your room timed out',
      message: 'The raid didn’t start in time, so any guests went back to the queue.',
    },
  },
  errors: {
    offline: 'Needs connection. Check it and try again.',
    changed: 'The room has just changed.',
    boss_unavailable: 'This boss isn’t in raids right now.',
    ticket_exists: 'You’re already in a queue or room.',
    rate_limited: 'You’ve joined a lot of raids this hour. Try again later.',
    unknown: 'Something went wrong. Try again.',
  },
};
