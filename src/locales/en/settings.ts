export const settings = {
  groups: { account: 'Account', display: 'Display', security: 'Security' },
  displayCurrency: 'Display currency',
  systemDefault: 'Automatic',
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', nativeName: 'English' },
  biometrics: {
    title: 'Biometrics',
    hint: 'Locks the app at launch and after a minute away.',
    unavailable: 'Add a face or fingerprint in your phone’s settings first.',
  },
  version: 'Portolan {{version}}',
  signOut: {
    title: 'Sign out of Portolan?',
    message:
      'Saved balances and activity are removed from this phone. If it holds a wallet key, the key stays.',
    confirm: 'Yes, sign out',
  },
  profile: {
    title: 'Profile',
    timeZone: 'Time zone',
    memberSince: 'Member since',
    timeZoneHint: 'Statements and daily limits use this time zone.',
    changeHint:
      'To change your email or verified details, contact the team that invited you.',
  },
  capabilities: {
    rails: { ONCHAIN: 'Wallet and vaults', RAMP: 'Crypto conversions' },
    bankRail: '{{rail}} transfers',
    directions: {
      in: 'Receive only',
      out: 'Send only',
      both: 'Send and receive',
    },
    businessOnly: 'Sending is for business accounts only.',
    legacy: 'Legacy',
    legacyHint:
      'Legacy coverage is kept from your earlier account. It works as usual.',
    perTransactionLimit: 'Transaction limit',
    dailyLimit: 'Daily limit',
    remainingDailyLimit: 'Left today',
    corridors: 'Countries you can pay',
    changeHint:
      'To change a limit or add a currency, contact the team that invited you.',
    emptyTitle: 'Nothing is enabled yet',
    emptyHint:
      'Your currencies and limits appear here once the team that invited you enables them.',
  },
  devices: {
    title: 'Devices',
    unnamed: 'Unknown device',
    current: 'This device',
    lastActive: 'Active {{time}}',
    firstSignIn: 'First signed in {{date}}',
    unconfirmed: 'Not confirmed',
    hint: 'Don’t recognize a device? Sign it out, then change your password.',
    confirmHint:
      'This device can’t move money until you confirm it with an emailed code.',
    showMore: 'Show more devices',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage:
      'It loses access at once. To move money from it again, you’ll need a code from your email.',
    signOutConfirm: 'Sign out device',
    signedOut: '{{name}} is signed out.',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    current: 'Current password',
    submit: 'Save password',
    hint: 'Your other devices will be signed out.',
    saved: 'Password saved. Your other devices are signed out.',
  },
  deletion: {
    title: 'Delete my data',
    requested: 'Requested on {{date}}',
    requestedHint:
      'We’ll email you when your data is deleted. You can withdraw the request until then.',
    topics: {
      conditions: {
        title: 'Move your money out first',
        text: 'We delete your data once your currency accounts are empty and no transfer is under way.',
      },
      erased: {
        title: 'What we delete',
        text: 'Your sign-in, identity details, ID photo, suppliers and statement files. Your accounts close, so download the statements you need.',
      },
      retained: {
        title: 'What we keep',
        text: 'The financial records of your accounts and transactions.',
      },
      wallet: {
        title: 'Your wallet stays yours',
        text: 'Its recovery phrase opens it in any compatible wallet app. Make sure you have written it down.',
      },
    },
    request: 'Request data deletion',
    confirmTitle: 'Request deletion?',
    confirmMessage:
      'Once your data is deleted, you can’t sign in again, and we can’t bring it back.',
    confirm: 'Send request',
    withdraw: 'Withdraw request',
  },
};
