/** A syntax error whose `message` is shown to the player. */
export class NotationError extends Error {}

/** A cursor over normalized notation. */
export class Scanner {
  private index = 0;

  constructor(private readonly text: string) {}

  /** Consumes a match of the sticky `pattern` at the cursor; returns `null` if there is none. */
  consumeMatch(pattern: RegExp): RegExpExecArray | null {
    if (this.isAtEnd()) return null;
    pattern.lastIndex = this.index;
    const match = pattern.exec(this.text);
    if (match) this.index = pattern.lastIndex;
    return match;
  }

  isAtEnd(): boolean {
    return this.index >= this.text.length;
  }

  isAtTermEnd(): boolean {
    return this.isAtEnd() || this.text[this.index] === "+" || this.text[this.index] === "-";
  }

  getRemainingText(): string {
    return this.text.slice(this.index).trim();
  }
}
