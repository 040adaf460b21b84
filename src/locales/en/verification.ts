export const verification = {
  title: 'Verification',
  steps: {
    email: {
      title: 'Confirm your email',
      hint: 'Enter the six-digit code we sent to {{email}}.',
    },
    person: {
      title: 'About you',
      hint: 'Enter your details exactly as they appear on your ID.',
    },
    company: {
      title: 'Your company',
      hint: 'Your accounts will be held in this name.',
    },
    homeAddress: {
      title: 'Where you live',
      hint: 'Banks need this address for your transfers.',
    },
    companyAddress: {
      title: 'Company address',
      hint: 'Banks need this address for your transfers.',
    },
    photo: {
      title: 'A photo of your ID',
      hint: 'Use your passport or identity card. Show all four corners and avoid glare.',
    },
  },
  fields: {
    legalName: 'Legal name',
    dateOfBirth: 'Date of birth',
    companyName: 'Company name',
    registrationNumber: 'Registration number',
    country: 'Country',
    city: 'City',
    addressLine: 'Street and number',
  },
  photo: {
    preview: 'Your ID photo',
    take: 'Take photo',
    retake: 'Retake photo',
    choose: 'Choose from library',
    required: 'Add a photo of your ID.',
    cameraDenied:
      'Allow camera access in your phone’s settings, or choose a photo from your library.',
  },
  emailHelp:
    'No email? Look in your spam folder. If the address is wrong, ask the team that invited you to correct it.',
  privacy: 'We send these details and the photo to our verification partner.',
  submit: 'Submit for verification',
  resubmit: 'Submit again',
  goHome: 'Go to Home',
  status: {
    none: 'Not verified',
    pending: 'In review',
    verified: 'Verified',
    rejected: 'Not approved',
  },
  result: {
    pending: {
      title: 'We’re checking your details',
      hint: 'You can look around in the meantime. Payments and conversions open once you’re verified.',
    },
    verified: {
      title: 'You’re verified',
      hint: 'Your accounts appear on Home as soon as they’re enabled.',
    },
    rejected: {
      title: 'We couldn’t verify you',
      hint: 'Correct the problem below and submit your details again.',
    },
  },
  reasons: {
    unknown: 'The details you sent couldn’t be confirmed.',
    document_unreadable: 'The photo of your ID couldn’t be read.',
    document_expired: 'Your ID has expired.',
    name_mismatch: 'The name you entered doesn’t match your ID.',
  },
};
