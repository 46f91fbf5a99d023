export const en = {
  title: 'Account',
  prompt: 'Sign in to continue',
  benefits: 'Sync your collection, join raid rooms and ask the assistant.',
  signedIn: 'Signed in as {{email}}',
  signedInTitle: 'Signed in',
  expired: 'Your session ended. Your collection is still on this phone.',
  email: {
    title: 'What’s your email?',
    label: 'Email',
    hint: 'We’ll send you a code, so there’s no password. New here? This creates your account.',
    invalid: 'Enter an email like name@example.com',
    send: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to {{email}}. If it isn’t there, look in spam.',
    label: '6-digit code',
    verify: 'Continue',
    paste: 'Paste code',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'New code sent',
    changeEmail: 'Use another email',
    problems: {
      incomplete: 'Enter all 6 digits.',
      rejected: 'That code is wrong or has expired. Check the newest email, or send a new code.',
      notInClipboard: 'Copy the code from the email first.',
    },
  },
  errors: {
    offline: 'Couldn’t reach Dexday. Check your connection and try again.',
    rateLimited: 'Too many tries. Try again in {{duration}}.',
    mailFailed: 'We couldn’t send the email. Check the address and try again.',
    unknown: 'Something went wrong. Try again.',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    done: 'Signed out',
  },
  deletion: {
    title: 'Delete account',
    heading: 'What happens',
    server: {
      title: 'Your account data is erased',
      detail:
        'Your email, synced collection, screenshots and raid rooms. All your devices are signed out.',
    },
    phone: {
      title: 'This phone keeps its collection',
      detail: 'You can go on using Dexday signed out.',
    },
    subscription: {
      title: 'A subscription isn’t cancelled',
      detail: 'Cancel Dexday Plus in your store account, or restore it to a new account later.',
    },
    action: 'Delete my account',
    question: 'Delete your account?',
    warning: 'This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
};
