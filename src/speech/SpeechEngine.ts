export interface Voice {
  id: string;
  /** The language tag as the device reports it, which may be `en_us`. */
  tag: string;
  quality: 'enhanced' | 'standard' | 'novelty';
}

interface Utterance {
  text: string;
  voice: Voice;
  /** The stored rate, where 0.5 is normal speed. */
  rate: number;
  onStart(): void;
}

/** The device's speech. Any call may reject or never settle. */
export interface SpeechEngine {
  /** Only voices that are installed and work without a network. */
  voices(): Promise<Voice[]>;
  /** Settles when the utterance ends. A browser may report a stop as a failure. */
  speak(utterance: Utterance): Promise<'finished' | 'stopped'>;
  stop(): Promise<void>;
}
