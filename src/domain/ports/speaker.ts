export interface Speaker {
  hasJapaneseVoice(): Promise<boolean>;
  /** Stops what is being said and reads `text`. Resolves false when there is no Japanese voice. */
  speak(text: string): Promise<boolean>;
}
