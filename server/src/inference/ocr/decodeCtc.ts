const CONFUSABLE_LETTERS: Record<string, string[]> = { 0: [...'Oo'], 1: [...'lILi'] };

export interface DecodedCharacter {
  character: string;
  /** The centre of the frames that emitted the character, as a fraction of all frames. */
  position: number;
  confidence: number;
}

/** Greedy decoding of per-frame probabilities over `alphabet`, whose index 0 is the CTC blank. */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): DecodedCharacter[] {
  const frameCount = probabilities.length / alphabet.length;
  const characters: DecodedCharacter[] = [];
  let previousIndex = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const scores = probabilities.subarray(frame * alphabet.length, (frame + 1) * alphabet.length);
    const index = findMaximumIndex(scores);
    if (index !== 0 && index !== previousIndex) {
      const position = (frame + 0.5) / frameCount;
      characters.push({
        character: alphabet[index],
        position,
        confidence: getConfidence(scores, index, alphabet),
      });
    } else if (index !== 0) {
      const repeated = characters[characters.length - 1];
      repeated.position += 0.5 / frameCount;
      repeated.confidence = Math.max(repeated.confidence, getConfidence(scores, index, alphabet));
    }
    previousIndex = index;
  }
  return characters;
}

/** For a digit at `index`, adds the scores of its confusable letters, which parse as that digit. */
function getConfidence(scores: Float32Array, index: number, alphabet: string[]): number {
  const letters = CONFUSABLE_LETTERS[alphabet[index]] ?? [];
  return letters.reduce((sum, letter) => sum + scores[alphabet.indexOf(letter)], scores[index]);
}

function findMaximumIndex(scores: Float32Array): number {
  let bestIndex = 0;
  for (let index = 1; index < scores.length; index++) {
    if (scores[index] > scores[bestIndex]) bestIndex = index;
  }
  return bestIndex;
}
