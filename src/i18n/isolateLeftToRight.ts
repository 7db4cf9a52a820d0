const TOKEN = String.raw`[A-Za-z0-9µμ°℃%²³⁰-⁹À-ǜ]+`;
const CONNECTOR = String.raw`(?:[.,:/^*×+_@'’]| ?[-–—~]{1,2} ?| (?=[A-Za-zµμ°℃%À-ǜ]))`;
const LEFT_TO_RIGHT_RUN = new RegExp(`[<>≤≥+¥$]?${TOKEN}(?:${CONNECTOR}${TOKEN})*\\+?`, 'g');

/**
 * Wraps numbers, ranges, units and Latin words in bidirectional isolates. Without them the range
 * 3.5-5.5 is displayed as 5.5-3.5 inside Arabic script.
 */
export function isolateLeftToRight(text: string): string {
  return text.replace(LEFT_TO_RIGHT_RUN, '\u2066$&\u2069');
}
