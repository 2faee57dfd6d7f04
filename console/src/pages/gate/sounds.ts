/** Notes in hertz: a quick rise to let in, a long low buzz to refuse, three pips for no answer. */
const SOUNDS = {
  granted: {type: 'sine', notes: [880, 1320], seconds: 0.12},
  denied: {type: 'sawtooth', notes: [196, 147], seconds: 0.3},
  unanswered: {type: 'square', notes: [440, 440, 440], seconds: 0.14},
} as const;

let audio: AudioContext | undefined;

export function playSound(name: keyof typeof SOUNDS): void {
  // Made at the first scan, since browsers allow no sound before a key or a click.
  audio ??= new AudioContext();
  void audio.resume();
  const {type, notes, seconds} = SOUNDS[name];
  for (const [place, frequency] of notes.entries()) {
    const note = new OscillatorNode(audio, {type, frequency});
    const start = audio.currentTime + place * seconds;
    note.connect(new GainNode(audio, {gain: 0.25})).connect(audio.destination);
    note.start(start);
    note.stop(start + seconds * 0.8);
  }
}
