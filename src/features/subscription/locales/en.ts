export const en = {
  title: 'Dexday Plus',
  tagline: 'Less waiting, better teams',
  benefits: {
    priority: {
      title: 'Priority in raid queues',
      detail: 'Go to the front of the line',
    },
    counters: {
      title: 'Every counter',
      detail: 'Full lists for each boss',
    },
    villains: {
      title: 'Villain counter teams',
      detail: 'Know what to bring',
    },
    themes: {
      title: 'Premium themes',
      detail: 'Including Retro',
    },
    widgets: {
      title: 'Home screen widgets',
      detail: 'Your next events at a glance',
    },
  },
  plans: {
    title: 'Plan',
    yearly: 'Yearly',
    monthly: 'Monthly',
    saving: 'Save {{percent}}%',
  },
  renewal: {
    yearly: '{{price}} a year. Renews until you cancel in your store account.',
    monthly: '{{price}} a month. Renews until you cancel in your store account.',
  },
  terms: 'Terms',
  privacy: 'Privacy',
  subscribe: 'Subscribe',
  signInToSubscribe: 'Sign in to subscribe',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  manage: 'Manage subscription',
  section: 'Subscription',
  active: 'Active',
  activeUntil: 'Active until {{date}}',
  endedOn: 'Ended on {{date}}',
  youHavePlus: 'You have Dexday Plus',
  subscribeAgain: 'Subscribe again to get everything back.',
  outcomes: {
    purchased: 'Welcome to Dexday Plus. Everything is unlocked.',
    restored: 'Your subscription is restored.',
    pending: 'Waiting for approval or payment. Plus unlocks as soon as the store confirms.',
    cancelled: 'Cancelled. You weren’t charged.',
    failed: 'The store couldn’t complete that. Try again.',
    nothingToRestore: 'This store account has no subscription to restore.',
    expired: 'That subscription has ended.',
    inUse: 'That subscription belongs to another Dexday account. Sign in with that one to use it.',
    rejected: 'We couldn’t verify that purchase with the store.',
    unconfirmed:
      'Your purchase is safe, but we couldn’t confirm it yet. We’ll try again when you’re connected.',
    storeUnavailable: 'The store isn’t available right now.',
  },
};
