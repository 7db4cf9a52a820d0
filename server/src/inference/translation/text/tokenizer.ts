export interface VocabularyEntry {
  piece: string;
  /** Unigram log-probability. */
  score: number;
}

const FIRST_TAG_ID = 4;
const FIRST_BYTE_ID = 119;
const FIRST_ORDINARY_ID = 375;
const MAX_PIECE_LENGTH = 16;
const BYTE_FALLBACK_SCORE = -100;
const WORD_BOUNDARY = '▁';

/** Matches every string that has the shape of a reserved tag, such as `<e0>` or `</b>`. */
export const TAG_PATTERN = /(<\/?[a-z]+\d*>)/;

/** Unigram tokenizer with byte fallback. A piece's index in the vocabulary is its token id. */
export class Tokenizer {
  private readonly tagIds = new Map<string, number>();
  private readonly ordinaryIds = new Map<string, number>();
  private readonly coveredCharacters: Set<string>;

  constructor(private readonly vocabulary: VocabularyEntry[]) {
    vocabulary.forEach(({ piece }, id) => {
      if (id >= FIRST_ORDINARY_ID) this.ordinaryIds.set(piece, id);
      else if (id >= FIRST_TAG_ID && id < FIRST_BYTE_ID) this.tagIds.set(piece, id);
    });
    this.coveredCharacters = new Set([...this.ordinaryIds.keys()].join(''));
    this.coveredCharacters.delete(WORD_BOUNDARY);
  }

  coversCharacter(character: string): boolean {
    return this.coveredCharacters.has(character);
  }

  isReservedTag(text: string): boolean {
    return this.tagIds.has(text);
  }

  /** Encodes text that starts at a word boundary. */
  encodeText(text: string): number[] {
    return text === '' ? [] : this.encodeFragment(` ${text}`);
  }

  /** Encodes text that continues the preceding token without a space. */
  encodeFragment(text: string): number[] {
    const ids: number[] = [];
    let span = '';
    for (const part of text.replaceAll(' ', WORD_BOUNDARY).split(TAG_PATTERN)) {
      const tagId = this.tagIds.get(part);
      if (tagId === undefined) {
        span += part;
      } else {
        ids.push(...this.encodeSpan(span), tagId);
        span = '';
      }
    }
    return [...ids, ...this.encodeSpan(span)];
  }

  decodeIds(ids: readonly number[]): string {
    let text = '';
    let pendingBytes: number[] = [];
    const flushBytes = (): void => {
      if (pendingBytes.length > 0) text += Buffer.from(pendingBytes).toString('utf8');
      pendingBytes = [];
    };
    for (const id of ids) {
      if (id >= FIRST_BYTE_ID && id < FIRST_ORDINARY_ID) {
        pendingBytes.push(id - FIRST_BYTE_ID);
      } else if (id >= FIRST_TAG_ID) {
        flushBytes();
        text += this.vocabulary[id].piece;
      }
    }
    flushBytes();
    return text.replaceAll(WORD_BOUNDARY, ' ').replace(/^ /, '');
  }

  private encodeSpan(span: string): number[] {
    return this.segmentSpan(span).flatMap(
      (piece) =>
        this.ordinaryIds.get(piece) ??
        Array.from(Buffer.from(piece), (byte) => FIRST_BYTE_ID + byte),
    );
  }

  /** Viterbi search for the segmentation with the highest total score. */
  private segmentSpan(span: string): string[] {
    const characters = Array.from(span);
    const paths = [{ score: 0, start: 0, piece: '' }];
    for (let end = 1; end <= characters.length; end++) {
      let bestPath = { score: -Infinity, start: 0, piece: '' };
      for (let start = Math.max(0, end - MAX_PIECE_LENGTH); start < end; start++) {
        const piece = characters.slice(start, end).join('');
        const score = paths[start].score + this.getPieceScore(piece, end - start);
        if (score > bestPath.score) bestPath = { score, start, piece };
      }
      paths.push(bestPath);
    }
    const pieces: string[] = [];
    for (let end = characters.length; end > 0; end = paths[end].start) {
      pieces.push(paths[end].piece);
    }
    return pieces.reverse();
  }

  private getPieceScore(piece: string, codePointCount: number): number {
    const id = this.ordinaryIds.get(piece);
    if (id !== undefined) return this.vocabulary[id].score;
    return codePointCount === 1 ? BYTE_FALLBACK_SCORE : -Infinity;
  }
}
