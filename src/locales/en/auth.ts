export const auth = {
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'Use at least {{count}} characters.',
  useOtp: 'Use a one-time code',
  usePassword: 'Use a password',
  signOut: 'Sign out',
  userTypes: { business: 'Business', individual: 'Individual' },
  welcome: {
    tagline: 'Your accounts and wallet, in one place',
    invitationCode: 'Invitation code',
    alreadyMember: 'Already a member?',
    sessionExpired: 'This device was signed out. Sign in again to continue.',
  },
  signUp: {
    title: 'Create your account',
    accountType: 'Account type',
    submit: 'Create account',
  },
  signIn: {
    title: 'Welcome back',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
  },
  reset: {
    title: 'Reset your password',
    hint: 'Choose a new one, then confirm it with a code from your email.',
    consequences:
      'Your other devices will be signed out. For 24 hours, you can’t pay new or edited recipients from your currency accounts.',
  },
  otp: {
    title: 'Check your email',
    sent: 'We sent a six-digit code to {{email}}.',
    sentIfMember:
      'If {{email}} has a Portolan account, a six-digit code is on its way.',
    label: 'One-time code',
    request: 'Email me a code',
    submit: 'Confirm code',
    resend: 'Send a new code',
    resent: 'We sent a new code. Earlier codes no longer work.',
    incomplete: 'Enter all six digits.',
    wrong: 'This code is wrong or has expired. Check it, or ask for a new one.',
  },
  device: {
    title: 'Confirm this device',
    hint: 'Before this phone can move money or change your account, enter the code we sent to {{email}}.',
  },
  biometrics: {
    title: 'Lock Portolan with biometrics?',
    hint: 'Unlock with your face or fingerprint when you open the app, and after a minute away.',
    enable: 'Turn on biometrics',
    skip: 'Not now',
    prompt: 'Confirm that it’s you',
  },
  lock: {
    title: 'Portolan is locked',
    hint: 'Use your face, fingerprint or passcode.',
    unlock: 'Unlock',
    prompt: 'Unlock Portolan',
  },
};
