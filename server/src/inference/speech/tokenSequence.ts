import { BLANK_ID } from './networks/vocabulary';

/** A trie node. Equal sequences are the same object, so a sequence can be a map key. */
export class TokenSequence {
  private readonly children = new Map<number, TokenSequence>();

  /** Without arguments, creates the empty sequence. */
  constructor(
    readonly parent: TokenSequence | null = null,
    readonly lastTokenId: number = BLANK_ID,
  ) {}

  /** A blank leaves the sequence unchanged. */
  appendToken(tokenId: number): TokenSequence {
    if (tokenId === BLANK_ID) return this;
    const child = this.children.get(tokenId) ?? new TokenSequence(this, tokenId);
    this.children.set(tokenId, child);
    return child;
  }

  listTokenIds(): number[] {
    return this.parent ? [...this.parent.listTokenIds(), this.lastTokenId] : [];
  }

  /** Returns the last `tokenCount` ids, oldest first, padded on the left with blanks. */
  getContext(tokenCount: number): number[] {
    if (tokenCount === 0) return [];
    return [...(this.parent ?? this).getContext(tokenCount - 1), this.lastTokenId];
  }
}
