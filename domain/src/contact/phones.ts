import {findPhoneNumbersInText, isSupportedCountry} from 'libphonenumber-js';

export interface Phone {
  /** What the dialer gets: an international number, or else the digits as typed. */
  dial: string;
  /** Only a valid international number can open WhatsApp. */
  valid: boolean;
  /** This number's part of the field, with its label and extension. */
  text: string;
}

const FEWEST_DIGITS = 6;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const EXTENSION =
  /(\d)[\s,;(]*(?:extension|extn?|x|local|poste|durchwahl|dw|app|dahili|toestel|interno|int|wew|#)[.:\s]*(\d{1,6})(?!\d)\)?/gi;
const SEPARATOR = /[;,|\r\n]|\s(?:or|oder|ou|of|o|veya|lub|&)\s/i;
const NUMBER_RUN = /\+?[\d(][\d\s().\-\u2010-\u2015/]*/g;

const digitCount = (text: string): number => text.replace(/\D/g, '').length;

/** A slash or a spaced dash also follows an area code, so it separates only whole numbers. */
function splitNumbers(field: string): string[] {
  return field.split(SEPARATOR).flatMap(part => {
    const pieces = part.split(/\/|\s[-–]\s/);
    return pieces.every(piece => digitCount(piece) > FEWEST_DIGITS)
      ? pieces
      : [part];
  });
}

function readPart(part: string, country: string): Phone[] {
  const found = findPhoneNumbersInText(
    part,
    isSupportedCountry(country) ? country : undefined,
  );
  const phones: Phone[] =
    found.length > 0
      ? found.map(({number, startsAt, endsAt}) => ({
          dial: number.number,
          valid: true,
          text: part.slice(startsAt, endsAt),
        }))
      : (part.match(NUMBER_RUN) ?? [])
          .filter(run => digitCount(run) >= FEWEST_DIGITS)
          .map(run => ({
            dial: run.replace(/[^\d+]/g, ''),
            valid: false,
            text: run.trim(),
          }));
  return phones.length === 1
    ? phones.map(phone => ({...phone, text: part.trim()}))
    : phones;
}

/** The callable numbers in a free-text phone field, read as written in `country`. */
export function readPhones(field: string | null, country: string): Phone[] {
  const cleaned = (field ?? '')
    .replace(INVISIBLE, '')
    .replace(EXTENSION, '$1 ext. $2');
  const phones = splitNumbers(cleaned).flatMap(part => readPart(part, country));
  return phones.filter(
    (phone, index) =>
      phones.findIndex(other => other.dial === phone.dial) === index,
  );
}

export function callLink(phone: Phone): string {
  return `tel:${phone.dial}`;
}

export function whatsAppLink(phone: Phone): string {
  return `https://wa.me/${phone.dial.replace('+', '')}`;
}
