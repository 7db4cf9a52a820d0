const FEN_PER_YUAN = 100;
const AMOUNT_PATTERN = /^¥?(-?)¥?(\d+|\d{1,3}(?:,\d{3})+)(?:\.(\d{1,2})0*)?元?$/;

export function convertYuanToFen(yuan: number): number {
  return Math.round(yuan * FEN_PER_YUAN);
}

export function convertFenToYuan(fen: number): number {
  return fen / FEN_PER_YUAN;
}

/** Parses printed yuan, such as "￥24，189.65" or "1, 128. 50", into fen. Other text gives null. */
export function parseAmountInFen(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.normalize('NFKC').replace(/\s/g, ''));
  if (!match) return null;
  const [, sign, yuanDigits, fractionDigits = ''] = match;
  const fen = Number(yuanDigits.replace(/,/g, '') + fractionDigits.padEnd(2, '0'));
  if (!Number.isSafeInteger(fen)) return null;
  return sign && fen !== 0 ? -fen : fen;
}

/** Formats fen as yuan with two decimals: 3550 gives "35.50". */
export function formatFen(fen: number): string {
  return convertFenToYuan(fen).toFixed(2);
}
