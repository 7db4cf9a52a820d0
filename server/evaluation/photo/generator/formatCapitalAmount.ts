const DIGITS = '零壹贰叁肆伍陆柒捌玖';
const UNITS = '分角元拾佰仟万拾佰仟';

/** Writes a positive amount below 100 million yuan in capital numerals. */
export function formatCapitalAmount(fen: number): string {
  const digits = String(fen);
  return Array.from(
    digits,
    (digit, index) => DIGITS[Number(digit)] + UNITS[digits.length - 1 - index],
  )
    .join('')
    .replace(/零[仟佰拾角分]/g, '零')
    .replace(/零+/g, '零')
    .replace(/零([万元])/g, '$1')
    .replace(/零$/, '整');
}
