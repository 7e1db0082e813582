import { FREE_HISTORY_DAY_COUNT, TRIAL_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import type { LegalDocument } from './LegalDocument';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary:
    'By creating an account you agree to these terms and to Apple’s standard licence agreement for App Store apps.',
  sections: [
    {
      heading: 'Your account and your rides',
      paragraphs: [
        'What you record is yours. You allow us to store it, and to show it to the people you share it with. You can export it or delete your account at any time.',
        'Keep your sign-in codes and password to yourself.',
      ],
    },
    {
      heading: 'Free use and Premium',
      paragraphs: [
        `A new account includes Premium for ${TRIAL_DAY_COUNT} days. The trial ends by itself and you are not charged.`,
        `Without Premium you can record every ride, keep one active horse, plan for today and see your last ${FREE_HISTORY_DAY_COUNT} days. Nothing is deleted when a trial or subscription ends.`,
        'Premium is a monthly or yearly subscription, charged to your Apple Account at the price shown before you buy. It renews unless you cancel at least 24 hours before the period ends. Cancel it in your App Store subscriptions; deleting your account does not cancel it. Apple handles refunds.',
      ],
    },
    {
      heading: 'Ride safely',
      paragraphs: [
        'Halt before you use your phone or watch.',
        'Gaits, distances and training load are estimates from sensors. They are not veterinary or medical advice.',
        'The live link, inactivity alerts and care reminders depend on your phone’s battery, signal and settings. They are not an emergency service.',
      ],
    },
    {
      heading: 'Other riders',
      paragraphs: [
        'Don’t harass or impersonate anyone, and don’t share anything abusive or unlawful. You can block or report a rider in the app. We may remove content or close accounts that break these rules.',
      ],
    },
    {
      heading: 'The service',
      paragraphs: [
        'We can’t promise that the service is always available or free of faults. Nothing here limits the rights that consumer law gives you.',
      ],
    },
  ],
};
