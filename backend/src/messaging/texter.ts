export interface Texter {
  /** Resolves once the gateway has accepted the text. */
  send(to: string, text: string): Promise<void>;
}
