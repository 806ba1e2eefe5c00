/**
 * One spelling per barcode: a UPC-A or zero-led GTIN-14 code becomes its EAN-13
 * form, and the gaps printed under the bars go. The server stores the result,
 * so a change here needs a migration.
 */
export function normalizeBarcode(scanned: string): string {
  const code = scanned.trim();
  if (!/^[\d\s]+$/.test(code)) {
    return code;
  }
  const digits = code.replace(/\s/g, '');
  if (digits.length === 12) {
    return `0${digits}`;
  }
  return /^0\d{13}$/.test(digits) ? digits.slice(1) : digits;
}
