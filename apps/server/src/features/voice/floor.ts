import { MAX_FORWARDED_SPEAKERS, MAX_SPEAKERS } from '@convoy/contract';
import { VOICE_FRAME_MS } from '@convoy/core';

/** Someone silent for this long has stopped speaking. */
const PAUSE_MS = 300;
const LEVEL_SMOOTHING = 0.3;
/** Whoever is being heard keeps their place unless another is this much louder, so that nobody is chopped up. */
const INCUMBENT_DB = 6;

interface Speaker {
  level: number;
  heardAt: number;
  isForwarded: boolean;
}

/** Chooses whose voice is passed on: the four loudest of up to twenty, and always the leader. */
export class Floor {
  leaderSeat = -1;
  private readonly speakers = new Map<number, Speaker>();

  /** Whether the next frame of someone who is being heard is due between these times. */
  expectsFrame(from: number, until: number): boolean {
    for (const { heardAt, isForwarded } of this.speakers.values()) {
      if (isForwarded && heardAt + VOICE_FRAME_MS > from && heardAt + VOICE_FRAME_MS <= until) return true;
    }
    return false;
  }

  admits(seat: number, level: number, now: number): boolean {
    const { speakers, leaderSeat } = this;
    let speaker = speakers.get(seat);
    let louderCount = 0;
    const standingOf = (each: Speaker): number => each.level + (each.isForwarded ? INCUMBENT_DB : 0);
    if (speaker) speaker.level += LEVEL_SMOOTHING * (level - speaker.level);
    const standing = speaker ? standingOf(speaker) : level;
    for (const [otherSeat, other] of speakers) {
      if (otherSeat === seat) continue;
      if (now - other.heardAt > PAUSE_MS) speakers.delete(otherSeat);
      else if (
        otherSeat === leaderSeat ||
        standingOf(other) > standing ||
        (standingOf(other) === standing && otherSeat < seat)
      )
        louderCount++;
    }
    if (!speaker) {
      if (speakers.size >= MAX_SPEAKERS && seat !== leaderSeat) return false;
      speakers.set(seat, (speaker = { level, heardAt: now, isForwarded: false }));
    }
    speaker.heardAt = now;
    return (speaker.isForwarded = seat === leaderSeat || louderCount < MAX_FORWARDED_SPEAKERS);
  }
}
