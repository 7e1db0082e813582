import type { Phone } from './Phone';

/** Has the greatest allowed length, 40 characters. */
export const LONG_HORSE_NAME = 'Ballymore Midsummer Moonlight Serenade 2';

/** Opens the Horses tab, then the horse whose name starts with `namePrefix`. */
export async function openHorse(phone: Phone, namePrefix: string) {
  await phone.openTab('Horses');
  await phone.pressControl(new RegExp(`^${namePrefix}`));
}

export async function scrollToText(phone: Phone, text: string | RegExp) {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
