import { yieldToEventLoop } from './yieldToEventLoop';

/** Half a frame. */
const DURATION_MS = 8;

/** Divides a long computation into tasks that are too short to freeze the screen. */
export class TimeSlice {
  private endMs = 0;

  isOver(): boolean {
    return Date.now() >= this.endMs;
  }

  async startNext(): Promise<void> {
    await yieldToEventLoop();
    this.endMs = Date.now() + DURATION_MS;
  }
}
