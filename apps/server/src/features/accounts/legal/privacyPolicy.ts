import type { LegalDocument } from './LegalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'We store what you record so that you can see it on your phones and share it with people you choose. There are no ads and no analytics, and we sell nothing about you.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your account: email address, name, handle, time zone, and when your trial or subscription ends. If you set a password, we keep only a hash of it. If you use Sign in with Apple, we keep Apple’s identifier for you and a token that lets us end the link.',
        'Your sessions: route, speed, altitude, gaits, turning, notes, and the heart rate and calories from your watch. Raw motion readings are analysed on your phone and are not uploaded. Files you import are processed on our server.',
        'Your horses, their photos and care dates, your plans, challenges, friends, shares, blocks and reports. Photos are stored without their location or camera details.',
        'To limit sign-in attempts, we keep a scrambled form of your network and email addresses for up to two hours.',
      ],
    },
    {
      heading: 'Who can see it',
      paragraphs: [
        'Any rider can find your name and handle by searching.',
        'Friends see a summary of each ride that isn’t private. They see its route only if you turn that on, and then without the parts near its start and finish. In a head-to-head, the other rider sees your total. If you block them or delete your account, they keep their own result without your name.',
        'People you share a horse with see its profile, care dates, plans and rides, including routes. For a private ride they see totals only. A trainer of your calendar sees your plans and their results.',
        'Anyone you send a live link to can see where you are until the link ends.',
        'Your notes, heart rate and calories are never shown to another rider.',
      ],
    },
    {
      heading: 'Other services',
      paragraphs: [
        'Our email provider delivers your sign-in codes. Apple takes subscription payments and tells us their status; we never see your payment details.',
        'With your permission, the app writes workouts to Apple Health and reads your heart rate and calories during a session. Health data is never used for advertising.',
        'The standard map is built into the app. If you turn on the detailed map, its provider sees your network address and the area you are looking at.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can export your sessions and delete your account in Settings, with or without Premium.',
        'Deleting your account removes your records, photos and sign-ins from our server, and from the phone you delete it on. Co-riders keep their own rides, and plans you wrote for someone else stay with them. We keep App Store transaction numbers without any link to you, so that a subscription can be restored. Copies in backups remain until those backups expire.',
      ],
    },
  ],
};
